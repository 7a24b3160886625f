import type { Screens } from '../navigation/params';
import type { DiscoveryParams } from './params';
import { VenueScreen } from './venue/VenueScreen';

export const discoveryScreens: Screens<DiscoveryParams> = { Venue: VenueScreen };
