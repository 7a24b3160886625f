import { sweep, type Job } from '../../jobs/job';
import { SEND_OUT_PERIOD, sendOutUnread } from './send-out';

export const inboxJobs: Job[] = [sweep('send-out-unread', SEND_OUT_PERIOD, sendOutUnread)];
