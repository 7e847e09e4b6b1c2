export const widgets = {
  kinds: {
    CopticDay: { name: 'Coptic day', description: 'Today’s date in the Coptic calendar.' },
    Saint: { name: 'Saint of the day', description: 'Whom the Church remembers today.' },
    Fast: { name: 'Fasting today', description: 'Today’s fast, or when the next one is.' },
    NextEvents: { name: 'Next events', description: 'The next three events in your calendars.' },
  },
  expired: { title: 'Open Nofri', message: 'Tap to bring this widget up to date.' },
  noEvents: { title: 'No upcoming events', message: 'Tap to plan your day.' },
  nextFast: 'Next: {{day}}',
  withFish: 'Fish is allowed',
  withoutFish: 'No fish',
  until: 'Until {{end}}',
  publishFailed: 'Your widgets couldn’t be updated. Free some space on this phone.',
  help: {
    subtitle: 'Your day at a glance',
    sizeLabel: 'Widget size',
    sizes: { small: 'Small', medium: 'Medium' },
    preview: '{{name}} preview: {{content}}',
    add: 'Add {{name}} to the home screen',
    pinUnavailable: 'Nofri can’t add widgets to this home screen. Follow the steps below instead.',
    homeScreen: 'Add to your home screen',
    lockScreen: 'Add to your lock screen',
    lockScreenName: 'Lock screen',
    steps: {
      ios: [
        'Touch and hold an empty part of the home screen.',
        'Tap Edit, then Add Widget. On older iPhones, tap the plus sign.',
        'Choose Nofri, swipe to a widget and size, then tap Add Widget.',
      ],
      android: [
        'Touch and hold an empty part of the home screen.',
        'Tap Widgets, find Nofri and drag a widget into place.',
        'Touch and hold the widget, then drag its edges to resize it.',
      ],
      lockScreen: [
        'Touch and hold the lock screen, then tap Customise.',
        'Tap the date or the widget area.',
        'Choose Nofri, then tap a widget.',
      ],
    },
    privacy: 'Widgets show the calendars that you have switched on, and never your practices.',
    notes: {
      ios: 'To hide event titles while your iPhone is locked, turn off Lock Screen Widgets in Settings, under Face ID & Passcode.',
      android:
        'Android refreshes widgets about every half hour, so a new day can take that long to appear. Some phones also offer widgets on the lock screen.',
    },
  },
} as const;
