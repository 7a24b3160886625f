import { meRoutes } from '@samobranka/core/contract/accounts';
import { linkTo } from '@samobranka/core/contract/links';
import { DAY, HOUR, MINUTE } from '@samobranka/core/rules/time';
import { expect, test } from 'vitest';
import { claim, joinBill, openBill, readBill, share, wholeBill } from '../support/bills';
import { dinnerParty } from '../support/dinner-party';
import { pay, startPayment } from '../support/payments';
import { addGuest } from '../support/people';
import { addVisitor } from '../support/visitors';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();

const viewOf = (bill, token) =>
  fetch(`${world.url}/table/${bill.id}/view`, { headers: { authorization: `Bearer ${token}` } });

test('a visitor claims and pays with a tip, and earns no points', async () => {
  const { bill, anna } = await dinnerParty(world);
  const visitor = await addVisitor(world, bill);
  await claim(visitor, bill, 0);

  const payment = await pay(world, visitor, share(bill), { tip: 6400 });

  expect(payment).toMatchObject({ state: 'captured', total: 70_400, pointsEarned: 0 });
  const { members } = await readBill(anna, bill);
  expect(members.at(-1)).toMatchObject({ displayName: 'Гость 4', paid: 64_000 });
});

test("a visitor's token opens their one bill and nothing else", async () => {
  const { waiter, bill } = await dinnerParty(world);
  const other = await openBill(waiter);
  const visitor = await addVisitor(world, bill);

  await expect(readBill(visitor, other)).rejects.toThrow('not_found');
  await expect(joinBill(visitor, other)).rejects.toThrow('forbidden');
  await expect(visitor.call(meRoutes.read)).rejects.toThrow('forbidden');
  expect((await viewOf(other, visitor.token)).status).toBe(404);
  expect((await viewOf(bill, 'no-such-token')).status).toBe(401);
  expect(await (await fetch(`${world.url}/table/${bill.id}`)).text()).not.toContain('Пельмени');
});

test('coming back as new visitors cannot keep a bill reserved', async () => {
  const { bill, anna } = await dinnerParty(world);
  const reserve = async () => startPayment(await addVisitor(world, bill), wholeBill(bill));

  for (let round = 0; round < 3; round++) {
    await reserve();
    world.clock.advance(5 * MINUTE);
    await world.runJobs();
    expect((await readBill(anna, bill)).free).toBe(bill.total);
  }

  await expect(reserve()).rejects.toThrow('too_many_tries');
  await claim(anna, bill, 0);
  expect((await pay(world, anna, share(bill))).state).toBe('captured');
  world.clock.advance(HOUR);
  expect((await reserve()).state).toBe('created');
});

test('visitors cannot take all the places at a bill', async () => {
  const { bill } = await dinnerParty(world);

  const arrivals = await Promise.allSettled(
    Array.from({ length: 25 }, () => addVisitor(world, bill)),
  );

  expect(arrivals.filter(({ status }) => status === 'fulfilled')).toHaveLength(20);
  expect((await joinBill(await addGuest(world), bill)).members).toHaveLength(24);
});

test("the card page returns a visitor to their bill, and an app's user to the app", async () => {
  const { bill, anna } = await dinnerParty(world);
  const visitor = await addVisitor(world, bill);
  const returnOf = async (payer, line) => {
    await claim(payer, bill, line);
    const { id: value } = await startPayment(payer, share(bill));
    return fetch(linkTo(world.url, { kind: 'paymentReturn', value }));
  };

  expect((await returnOf(visitor, 0)).url).toBe(`${world.url}/table/${bill.id}`);
  expect((await returnOf(anna, 1)).redirected).toBe(false);
});

test('names of dishes and visitors stay text on the page', async () => {
  const { bill } = await dinnerParty(world, [['"><i>Уха</i>', 500]]);
  const visitor = await addVisitor(world, bill);
  await claim(await addVisitor(world, bill, '<i>Глеб</i>'), bill, 0, 1, 2);

  for (const page of [await fetch(bill.qrUrl), await viewOf(bill, visitor.token)]) {
    const html = await page.text();
    expect(html).toContain('&quot;&gt;&lt;i&gt;Уха');
    expect(html).not.toContain('<i>');
  }
});

test('after a week a visitor is forgotten, and what they paid stays paid', async () => {
  const { bill, anna } = await dinnerParty(world);
  const visitor = await addVisitor(world, bill, 'Глеб');
  await claim(visitor, bill, 0);
  await pay(world, visitor, share(bill));
  await claim(visitor, bill, 1);

  world.clock.advance(7 * DAY + MINUTE);
  await world.runJobs();

  await expect(readBill(visitor, bill)).rejects.toThrow('signed_out');
  const { claims, members, settled } = await readBill(anna, bill);
  expect(claims).toEqual([
    { lineId: bill.lines[0].id, userId: null, shareFraction: '1', state: 'paid' },
  ]);
  expect([members.length, settled]).toEqual([3, 64_000]);
});
