import { SECOND } from '@samobranka/core/rules/time';
import { sweep, type Job } from '../../jobs/job';
import { sendOutUnread } from './send-out';

export const inboxJobs: Job[] = [sweep('send-out-unread', 10 * SECOND, sendOutUnread)];
