export type OrderParams = {
  Menu: { venueId: string };
  Cart: undefined;
};
