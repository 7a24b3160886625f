export const loyalty = {
  title: 'Loyalty',
  history: 'Points history',
  points_one: '{{count, digits}} point',
  points_other: '{{count, digits}} points',
  empty: 'No points yet',
  emptyHint:
    'Pay in the app at a partner venue, and part of the sum comes back as points. A point is a rouble.',
  findVenue: 'Find a venue',

  rates: '{{bonus}} back in points · points pay up to {{cap}}',
  left: 'The venue has left the programme. Your points stay, but cannot be spent for now',
  pending: '{{points}} can be spent once the venue accepts your order',
  held: '{{points}} set aside while a payment is under way',
  belowZero: 'A refund took back points that you had spent. New ones will cover the difference',

  entry: {
    earn: 'Earned',
    spend: 'Spent',
    spentReturned: 'Spent points returned',
    earnedTaken: 'Earned points taken back',
  },
  cause: { bill: 'A bill', preorder: 'A pre-order', refund: 'A refund' },
};
