export type PostParams = {
  Promotions: { city: string };
};
