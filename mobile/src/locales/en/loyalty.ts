export const loyalty = {
  title: 'Loyalty',
  history: 'Points history',
  points_one: '{{count, digits}} point',
  points_other: '{{count, digits}} points',
  empty: 'No points yet',
  emptyHint: 'Pay in the app at partner venues and get part of what you spend back in points.',
  findVenue: 'Find a venue',
  openVenue: 'View venue',
  guide: {
    title: 'How it works',
    earn: { title: 'Pay in the app', text: 'Partner venues give you points back' },
    value: { title: '1 point = 1 ₽', text: 'Each venue has its own balance' },
    spend: { title: 'Use them at checkout', text: 'On a table bill or a pre-order' },
  },

  earnRate: '{{percent}} back',
  spendCap: 'Cover up to {{percent}}',
  left: 'The venue has left the programme. Your points stay, but can’t be spent for now',
  pending: '{{points}} can be spent once the venue accepts your order',
  held: '{{points}} on hold while a payment is in progress',
  belowZero: 'A refund took back points that you had spent. New ones will cover the difference',

  entry: {
    earn: 'Earned',
    spend: 'Spent',
    spentReturned: 'Points returned',
    earnedTaken: 'Points reversed',
  },
  cause: { bill: 'Bill payment', preorder: 'Pre-order', refund: 'Refund' },
};
