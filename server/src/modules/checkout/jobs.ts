import { eq } from 'drizzle-orm';
import { refunds } from '../../db/tables/payments';
import { job, sweep, type Job } from '../../jobs/job';
import { SEND_REFUND } from '../payments/request-refund';
import { sendRefund } from './send-refund';
import { checkPayments, checkRefunds, expirePayments, SWEEP_PERIOD } from './sweeps';

export const checkoutJobs: Job[] = [
  job(SEND_REFUND, (context, { refundId }) => sendRefund(context, eq(refunds.id, refundId))),
  sweep('expire-payments', SWEEP_PERIOD, expirePayments),
  sweep('check-payments', SWEEP_PERIOD, checkPayments),
  sweep('check-refunds', SWEEP_PERIOD, checkRefunds),
];
