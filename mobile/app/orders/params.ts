export type OrderParams = {
  Menu: { venueId: string };
};
