import { buildApp } from '@samobranka/server/app';
import { buildMetricsServer } from '@samobranka/server/metrics';
import { expect, onTestFinished, test } from 'vitest';
import { joinBill, openBill, wholeBill } from '../support/bills';
import { startPayment } from '../support/payments';
import { addGuest, addStaff } from '../support/people';
import { addVenue } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();

test('metrics show the oldest unresolved payment and timed routes, and the API does not serve them', async () => {
  const app = await buildApp(world.context);
  const metrics = buildMetricsServer(world.context, app);
  onTestFinished(() => app.close());

  const guest = await addGuest(world);
  const bill = await joinBill(guest, await openBill(await addStaff(world, await addVenue(world))));
  await startPayment(guest, wholeBill(bill));
  world.clock.advance(90_000);
  await app.inject(`/bills/${bill.id}`);

  const { body } = await metrics.inject('/metrics');
  expect(body).toContain('samobranka_oldest_unresolved_payment_seconds 90\n');
  expect(body).toContain('samobranka_failed_refunds 0\n');
  expect(body).toContain('_count{method="GET",route="/bills/:id",status="401"} 1\n');
  expect((await app.inject('/metrics')).statusCode).toBe(404);
});
