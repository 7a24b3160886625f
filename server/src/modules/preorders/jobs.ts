import { sweep, type Job } from '../../jobs/job';
import { expireOrders, EXPIRY_PERIOD } from './expire-orders';

export const preorderJobs: Job[] = [sweep('expire-orders', EXPIRY_PERIOD, expireOrders)];
