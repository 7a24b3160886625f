import type { Screens } from '../navigation/params';
import { MoneyScreen } from './money/MoneyScreen';
import type { ReportParams } from './params';

export const reportScreens: Screens<ReportParams> = { Money: MoneyScreen };
