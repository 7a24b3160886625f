export type ReviewParams = {
  Review: { visitRef: string; venueName: string; stars?: number };
};
