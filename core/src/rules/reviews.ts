import { after, DAY, type Moment } from './time';

export const REVIEW_EDIT_DAYS = 7;

export function editDeadline({ createdAt }: { createdAt: Moment }): Date {
  return after(createdAt, REVIEW_EDIT_DAYS * DAY);
}

export function mayEditReview(review: { createdAt: Moment }, now: Date): boolean {
  return now <= editDeadline(review);
}
