export type DiscoveryParams = {
  Venue: { venueId: string };
};
