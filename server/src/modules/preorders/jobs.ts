import { SECOND } from '@samobranka/core/rules/time';
import { sweep, type Job } from '../../jobs/job';
import { expireOrders } from './expire-orders';

export const preorderJobs: Job[] = [sweep('expire-orders', 30 * SECOND, expireOrders)];
