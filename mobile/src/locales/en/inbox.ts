export const inbox = {
  title: 'Notifications',
  withUnread: 'Notifications, {{unread}} new',
  new: 'New',
  channel: 'Bookings, orders and news',
  empty: {
    title: 'All quiet',
    text: 'Answers to bookings, ready orders and news from your favourite places will appear here',
    action: 'Find a place',
  },
  push: {
    why: 'Allow notifications to learn at once that a table is confirmed or an order is ready.',
    allow: 'Allow',
    tapToAllow: 'Tap to get notifications of events like this',
  },
  settings: {
    title: 'Notification settings',
    topics: 'Tell me about',
    inboxKeepsAll: 'Your list of notifications keeps everything, even what is switched off here.',
    closedApp: 'When the app is closed',
    bookings: { label: 'Bookings', hint: 'Answers, reminders and freed tables' },
    preorders: { label: 'Pre-orders', hint: 'Accepted, ready or cancelled' },
    payments: { label: 'Bills and refunds', hint: 'A bill is paid, money is back' },
    posts: { label: 'Favourite places', hint: 'News, promotions and replies to reviews' },
    work: { label: 'Work', hint: 'New bookings, orders and payments' },
    mailOrSms: {
      label: 'E-mail or SMS',
      hint: 'About a booking or order that you have not seen for two minutes',
    },
  },
};
