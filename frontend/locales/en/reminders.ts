export const reminders = {
  time: 'Time',
  digest: { title: 'Daily digest', switchLabel: 'Feast, fast and saint', timeLabel: 'Digest time' },
  practice: {
    pray: 'It’s time to pray.',
    read: 'It’s time to read.',
    markedDone: 'Marked as done for {{date}}',
  },
  lastReminder: 'This is the last reminder set. Open Nofri to keep them coming.',
  lastDigest: 'This is the last digest set. Open Nofri to keep them coming.',
  channels: {
    event: 'Event reminders',
    practice: 'Practice reminders',
    digest: 'Daily digest',
    push: 'New shared events',
  },
  denied: {
    title: 'Notifications are off',
    message: 'Reminders, the digest and new shared events can’t reach you.',
    action: 'Open system settings',
    openFailed: 'Open your phone’s settings, find Nofri and allow notifications.',
  },
  failure: {
    title: 'Some reminders couldn’t be set',
    message: 'Your events and practices are saved, but this phone may not remind you of them.',
  },
} as const;
