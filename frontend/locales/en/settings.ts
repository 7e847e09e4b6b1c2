export const settings = {
  title: 'Settings',
  subtitle: 'No ads. No tracking.',
  theme: {
    title: 'Theme',
    auto: 'Auto',
    light: 'Light',
    dark: 'Dark',
    feast: 'Feast',
    feastNote:
      'White on the Lord’s major feasts, violet in Great Lent and Holy Week. On other days it follows your phone.',
  },
  weekStart: { title: 'Week starts on', device: 'Same as this phone' },
  widgets: 'Widgets',
  backup: 'Backup and restore',
  about: 'About and sources',
} as const;
