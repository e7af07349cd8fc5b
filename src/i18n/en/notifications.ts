export const notifications = {
  title: 'Notifications',
  unreadLabel: { one: 'Notifications, 1 unread', other: 'Notifications, %{count} unread' },
  unread: 'Unread',
  readAll: 'Mark all as read',
  emptyTitle: 'You’re all caught up',
  emptyMessage: 'Updates, messages and reminders will show up here.',
  channel: 'Bookings and messages',
  permission: {
    message: 'Don’t miss a booking or a message.',
    action: 'Turn on',
    refusedTitle: 'Notifications are off',
    refusedMessage: 'Allow notifications for Rifqa in your phone’s settings.',
  },
};
