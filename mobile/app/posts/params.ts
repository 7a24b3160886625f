import type { Post } from '@samobranka/core/contract/posts';

export type PostParams = {
  Promotions: { city: string };
  /** Without `post`, a new one. */
  PostEditor: { venueId: string; post?: Post };
};
