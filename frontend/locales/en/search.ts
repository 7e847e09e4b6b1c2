export const search = {
  label: 'Search',
  clear: 'Clear search',
  scopeLabel: 'Search in',
  scopes: { events: 'Events', church: 'Feasts and saints' },
  empty: { title: 'Find an event', message: 'Search by title, location or notes.' },
  noResults: { title: 'No events found', message: 'Check the spelling, or try fewer words.' },
  hiddenCalendars_one: 'The calendar “{{names}}” is hidden, so it wasn’t searched.',
  hiddenCalendars_other: 'These calendars are hidden, so they weren’t searched: {{names}}.',
  openCalendars: 'Open Calendars',
  pastEvents: 'Past events',
  notesLabel: 'Notes:',
} as const;
