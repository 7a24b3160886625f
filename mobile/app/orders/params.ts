export type OrderParams = {
  Menu: { venueId: string };
  MenuEditor: undefined;
};
