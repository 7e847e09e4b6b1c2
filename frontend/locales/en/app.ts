export const app = {
  tabs: { Month: 'Month', Practices: 'Practices', Calendars: 'Calendars', Settings: 'Settings' },
  addEvent: 'Add event',
  defaultCalendarName: 'Personal',
  error: {
    title: 'Something went wrong',
    message: 'Nofri couldn’t show this screen. Everything you saved is still on this phone.',
  },
  unreadableData: {
    title: 'Some saved data couldn’t be read',
    message:
      'It has been left untouched, and everything else is here. Restart or update Nofri to try again.',
  },
  links: {
    malformed: 'That link doesn’t lead anywhere in Nofri.',
    missingEvent: 'That event has been deleted or moved, perhaps to another calendar.',
    missingOccurrence: 'That event has been changed or deleted on this day.',
  },
} as const;
