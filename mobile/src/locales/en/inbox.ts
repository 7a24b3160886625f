export const inbox = {
  title: 'Notifications',
  withUnread: 'Notifications, {{unread}} new',
  new: 'New',
  channel: 'Bookings, orders and news',
  empty: {
    title: 'All quiet',
    text: 'Updates on your bookings, orders and favourite places will appear here',
  },
  push: {
    why: 'Allow notifications to know as soon as a booking is confirmed or an order is ready.',
    allow: 'Allow',
    tapToAllow: 'Tap to turn on notifications for updates like this',
  },
  settings: {
    title: 'Notification settings',
    topics: 'Tell me about',
    inboxKeepsAll: 'Anything you switch off still appears in the app’s notification list.',
    closedApp: 'When the app is closed',
    bookings: { label: 'Bookings', hint: 'Confirmations, reminders and available tables' },
    preorders: { label: 'Pre-orders', hint: 'Accepted, ready or cancelled' },
    payments: { label: 'Bills and refunds', hint: 'When a bill is paid or money is refunded' },
    posts: { label: 'Favourite places', hint: 'News, promotions and replies to reviews' },
    work: { label: 'Your venue', hint: 'New bookings, orders and payments' },
    mailOrSms: {
      label: 'E-mail or SMS',
      hint: 'If a booking or order update is unread after two minutes',
    },
  },
};
