import type { Screens } from '../navigation/params';
import type { DiscoveryParams } from './params';

export const discoveryScreens: Partial<Screens<DiscoveryParams>> = {};
