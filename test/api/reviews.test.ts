import { bookingRoutes } from '@samobranka/core/contract/bookings';
import { preorderRoutes } from '@samobranka/core/contract/preorders';
import { reviewRoutes, staffReviewRoutes } from '@samobranka/core/contract/reviews';
import { DAY } from '@samobranka/core/rules/time';
import { eraseReviews } from '@samobranka/server/modules/reviews/erase-reviews';
import { expect, test } from 'vitest';
import { claim, joinBill, openBill, wholeBill } from '../support/bills';
import { addReview, addVisit, bookConfirmed, toldTo } from '../support/bookings';
import { atCounter } from '../support/counter';
import { runOps } from '../support/ops';
import { pay } from '../support/payments';
import { addGuest, addStaff } from '../support/people';
import { addVenue } from '../support/venues';
import { worldForFile } from '../support/world-for-file';

const world = await worldForFile();

async function scene() {
  const venue = await addVenue(world);
  const guest = await addGuest(world);
  const reader = await addGuest(world, { displayName: 'Вера' });
  const ofVenue = { params: { id: venue.id } };
  return {
    venue,
    guest,
    reader,
    staff: await addStaff(world, venue),
    rating: () => reader.call(reviewRoutes.rating, ofVenue),
    shownTo: async (person) => (await person.call(reviewRoutes.ofVenue, ofVenue)).items,
  };
}

const refusalToReview = async (person, visitRef) =>
  (await person.refusal(reviewRoutes.write, { body: { visitRef, stars: 5 } })).code;

test('ratings of 5 and 1 become 4.5 of two on day 6, and an edit on day 8 is refused', async () => {
  const { venue, guest, reader, rating } = await scene();
  await addReview(world, reader, venue, { stars: 5 });
  const params = { id: (await addReview(world, guest, venue, { stars: 1, text: 'Долго' })).id };

  world.clock.advance(6 * DAY);
  const edited = await guest.call(reviewRoutes.edit, { params, body: { stars: 4 } });
  expect(edited).toMatchObject({ stars: 4, text: 'Долго', edited: true });

  world.clock.advance(2 * DAY);
  const late = await guest.refusal(reviewRoutes.edit, { params, body: { stars: 2 } });
  expect(late).toMatchObject({ status: 409, code: 'too_late_to_edit' });
  const { breakdown, ...totals } = await rating();
  expect(totals).toEqual({ ratingAvg: 4.5, ratingCount: 2 });
  expect(breakdown.map(({ count }) => count)).toEqual([1, 1, 0, 0, 0]);
});

test("only one's own finished visit can be reviewed, and not by the venue's staff", async () => {
  const { venue, guest, reader, staff } = await scene();
  const { id } = await bookConfirmed(guest, staff);
  expect(await refusalToReview(guest, `booking:${id}`)).toBe('visit_not_finished');
  expect(await refusalToReview(guest, `preorder:${id}`)).toBe('not_found');
  expect(await refusalToReview(reader, await addVisit(world, guest, venue))).toBe('not_found');
  expect(await refusalToReview(staff, await addVisit(world, staff, venue))).toBe('own_venue');
});

test('a pre-order can be reviewed once it is collected', async () => {
  const { guest, manager, order } = await atCounter(world);
  const [params, visitRef] = [{ id: order.id }, `preorder:${order.id}`];
  await pay(world, guest, order);
  await manager.call(preorderRoutes.ready, { params });
  expect(await refusalToReview(guest, visitRef)).toBe('visit_not_finished');

  await manager.call(preorderRoutes.collect, { params });
  await guest.call(reviewRoutes.write, { body: { visitRef, stars: 5 } });
  expect((await guest.call(preorderRoutes.mine)).items).toMatchObject([{ review: { stars: 5 } }]);
});

test('a paid bill is reviewed by members who paid or claimed, not by one who only looked', async () => {
  const { guest, reader: claimer, staff, rating } = await scene();
  const onlooker = await addGuest(world);
  const bill = await openBill(staff);
  const visitRef = `bill:${bill.id}`;
  for (const member of [guest, claimer, onlooker]) await joinBill(member, bill);
  await claim(claimer, bill, 0);
  expect(await refusalToReview(claimer, visitRef)).toBe('visit_not_finished');

  await pay(world, guest, wholeBill(bill));
  await guest.call(reviewRoutes.write, { body: { visitRef, stars: 5 } });
  await claimer.call(reviewRoutes.write, { body: { visitRef, stars: 4 } });
  expect(await refusalToReview(onlooker, visitRef)).toBe('visit_not_finished');
  expect(await rating()).toMatchObject({ ratingAvg: 4.5, ratingCount: 2 });
});

test('a visit gets one review however it is sent, and its list then carries it', async () => {
  const { venue, guest, rating } = await scene();
  const visitRef = await addVisit(world, guest, venue);
  const answers = await Promise.all(
    [visitRef, visitRef, visitRef.toUpperCase()].map((visitRef) =>
      guest.attempt(reviewRoutes.write, { body: { visitRef, stars: 4 } }),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect((await rating()).ratingCount).toBe(1);
  expect((await guest.call(bookingRoutes.list)).items).toMatchObject([{ review: { stars: 4 } }]);
});

test('reviews written at once are all counted', async () => {
  const { venue, guest, rating } = await scene();
  const given = [1, 2, 3, 4, 5, 5, 5, 5, 5, 5];
  await Promise.all(given.map((stars) => addReview(world, guest, venue, { stars })));
  expect(await rating()).toMatchObject({ ratingAvg: 4, ratingCount: 10 });
});

test('a wish reaches staff and no other guest', async () => {
  const { venue, guest, reader, staff, shownTo } = await scene();
  await addReview(world, reader, venue, { stars: 5, wish: '' });
  const { id } = await addReview(world, guest, venue, { stars: 4, wish: 'Музыку потише' });

  expect(JSON.stringify(await shownTo(reader))).not.toMatch(/потише|booking:/);
  expect((await reader.refusal(reviewRoutes.own, { params: { id } })).status).toBe(404);
  const { items } = await staff.call(staffReviewRoutes.list, { query: { withWish: true } });
  expect(items).toMatchObject([{ authorName: 'Анна', wish: 'Музыку потише' }]);
});

test("the venue's reply is public, and its author is told once", async () => {
  const { venue, guest, reader, staff, shownTo } = await scene();
  const params = { id: (await addReview(world, guest, venue, { stars: 3 })).id };
  await staff.call(staffReviewRoutes.reply, { params, body: { text: 'Спосибо' } });
  await staff.call(staffReviewRoutes.reply, { params, body: { text: 'Спасибо' } });
  const { staff: stranger } = await scene();
  expect((await stranger.refusal(staffReviewRoutes.removeReply, { params })).status).toBe(404);

  expect(await shownTo(reader)).toMatchObject([{ reply: 'Спасибо' }]);
  expect(await toldTo(world, guest)).toEqual(['review_replied']);
});

test('a hidden author disappears for that reader alone, until shown again', async () => {
  const { venue, guest, reader, staff, shownTo } = await scene();
  await addReview(world, guest, venue, { stars: 1 });
  await reader.call(reviewRoutes.hideAuthor, { params: { id: guest.id } });
  expect([(await shownTo(reader)).length, (await shownTo(staff)).length]).toEqual([0, 1]);

  const neverWrote = await reader.refusal(reviewRoutes.hideAuthor, { params: { id: staff.id } });
  expect(neverWrote.status).toBe(404);
  const { items } = await reader.call(reviewRoutes.hiddenAuthors);
  expect(items).toEqual([{ id: guest.id, name: 'Анна' }]);

  await reader.call(reviewRoutes.showAuthor, { params: { id: guest.id } });
  expect(await shownTo(reader)).toHaveLength(1);
});

test('the operator removes a reported review, which cannot come back', async () => {
  const { venue, guest, reader, rating, shownTo } = await scene();
  await addReview(world, reader, venue, { stars: 5 });
  const spam = await addReview(world, guest, venue, { stars: 1, text: 'Купите\u001b[2J\nслона' });
  const params = { id: spam.id };
  await reader.call(reviewRoutes.report, { params, body: { reason: 'spam' } });
  await reader.call(reviewRoutes.report, { params, body: { reason: 'spam' } });

  const { stdout } = await runOps(world, 'reviews', 'list');
  expect(stdout).toBe(`${spam.id}  reports: 1 (spam)\n  Тесто и пар, stars: 1\n  Купите [2J слона`);
  expect((await runOps(world, 'reviews', 'remove', spam.id)).exitCode).toBe(0);

  expect(await shownTo(reader)).toMatchObject([{ stars: 5 }]);
  expect(await refusalToReview(guest, spam.visitRef)).toBe('already_reviewed');
  const edit = await guest.refusal(reviewRoutes.edit, { params, body: { text: 'Снова я' } });
  expect(edit.code).toBe('review_removed');

  await world.db.transaction((tx) => eraseReviews(tx, guest));
  expect(await rating()).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
});

test("an erased guest's stars leave the rating", async () => {
  const { venue, guest, reader, rating } = await scene();
  await addReview(world, reader, venue, { stars: 4 });
  await addReview(world, guest, venue, { stars: 1 });
  await addReview(world, guest, venue, { stars: 2 });
  await world.db.transaction((tx) => eraseReviews(tx, guest));
  expect(await rating()).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});
