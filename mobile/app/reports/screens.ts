import type { Screens } from '../navigation/params';
import type { ReportParams } from './params';

export const reportScreens: Partial<Screens<ReportParams>> = {};
