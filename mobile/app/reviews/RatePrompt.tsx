import type { VisitKind, VisitReview } from '@samobranka/core/contract/reviews';

interface RatePromptProps {
  visitRef: `${VisitKind}:${string}`;
  venue: { id: string; name: string };
  review: VisitReview;
}

export function RatePrompt(_props: RatePromptProps): null {
  return null;
}
