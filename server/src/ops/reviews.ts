import { id } from '@samobranka/core/contract/common';
import { Argument, Command, InvalidArgumentError } from 'commander';
import {
  dismissReports,
  listReported,
  removeReview,
  type ReportedReview,
} from '../modules/reviews/moderation';
import { withDatabase } from './with-database';

const LISTED_AT_ONCE = 100;

const reviewIdArgument = new Argument('<review-id>').argParser((value) => {
  if (!id.safeParse(value).success) throw new InvalidArgumentError('It is not an id.');
  return value;
});

/** A guest's text must not be able to move the operator's cursor or pass for another entry. */
function printable(text: string): string {
  return text.replace(/[\p{Cc}\p{Cf}\s]+/gu, ' ');
}

function describe(review: ReportedReview): string {
  return [
    `${review.id}  reports: ${review.reports} (${review.reasons.join(', ')})`,
    `  ${printable(review.venueName)}, stars: ${review.stars}`,
    `  ${printable(review.text) || '(no text)'}`,
  ].join('\n');
}

export const reviewsCommand = new Command('reviews').description('moderate reported reviews');

reviewsCommand
  .command('list')
  .description(`list the ${LISTED_AT_ONCE} most reported reviews`)
  .action(async () => {
    const reported = await withDatabase((context) => listReported(context, LISTED_AT_ONCE));
    console.log(reported.map(describe).join('\n\n') || 'No review is reported.');
  });

reviewsCommand
  .command('remove')
  .description("take a review down, and out of its venue's rating")
  .addArgument(reviewIdArgument)
  .action(async (reviewId: string) => {
    await withDatabase((context) => removeReview(context, reviewId));
    console.log('The review is removed.');
  });

reviewsCommand
  .command('keep')
  .description('dismiss the reports of a review')
  .addArgument(reviewIdArgument)
  .action(async (reviewId: string) => {
    await withDatabase((context) => dismissReports(context, reviewId));
    console.log('The reports are dismissed.');
  });
