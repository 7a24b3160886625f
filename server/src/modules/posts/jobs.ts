import { job, type Job } from '../../jobs/job';
import { retractPost } from '../inbox/notify';
import { ANNOUNCE_POST, announcePost, RETRACT_POST } from './announce-post';

export const postJobs: Job[] = [
  job(ANNOUNCE_POST, announcePost),
  job(RETRACT_POST, ({ db }, { postId }) => retractPost(db, postId)),
];
