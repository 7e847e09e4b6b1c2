export const transfer = {
  untitled: '(No title)',
  count: '{{count, number}}',
  eventCount_one: '{{count, number}} event',
  eventCount_other: '{{count, number}} events',
  dateSpan: { bounded: '{{start}} to {{end}}', endless: '{{start}} onwards' },
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  reading: { title: 'Reading the file', message: 'Nothing changes until you confirm.' },
  keepOpen: 'Keep Nofri open until it’s done.',
  unreadableFile: {
    title: 'That file couldn’t be opened',
    message:
      'It may not be a text file, or it may still be downloading. Save it on this phone and choose it again.',
  },
  import: {
    title: 'Import a calendar',
    privacy: 'The file is read on this phone',
    intro: {
      title: 'Bring your events with you',
      message: 'Export an .ics file from your other calendar, then choose it here.',
    },
    help: {
      title: 'Where to find the file',
      google: {
        name: 'Google Calendar',
        steps: 'On a computer: Settings › Import & export › Export. Then unpack the zip.',
      },
      apple: {
        name: 'Apple Calendar',
        steps: 'On a Mac: select the calendar, then File › Export.',
      },
      outlook: {
        name: 'Outlook',
        steps: 'On a computer: File › Save Calendar, with full details.',
      },
    },
    refusal: {
      zipArchive: {
        title: 'That is a zip archive',
        message:
          'Unpack it first: tap it in your phone’s Files app, then choose the .ics file inside.',
      },
      notCalendar: {
        title: 'That isn’t a calendar file',
        message: 'Choose an .ics file exactly as your other calendar exported it.',
      },
      tooLarge: {
        title: 'That file is over {{megabytes}} MB',
        message: 'Export one calendar or a few years at a time, and import each file.',
      },
      tooManyEvents: {
        title: 'That file has over {{eventLimit, number}} events',
        message: 'Export one calendar or a few years at a time, and import each file.',
      },
    },
    truncated: {
      title: 'This file is incomplete',
      message: 'Some events may be missing. Export it again to import the rest.',
    },
    skippedCount_one: '{{count, number}} more can’t be imported',
    skippedCount_other: '{{count, number}} more can’t be imported',
    skippedTitle: 'What can’t be imported',
    destination: 'Add to',
    newCalendar: 'A new calendar',
    sharedCalendar: 'Every member will see these events',
    hiddenCalendar: 'Hidden',
    copies: {
      message_one: '{{count, number}} event is already in another calendar',
      message_other: '{{count, number}} events are already in another calendar',
      label: 'Add copies here too',
    },
    confirm_zero: 'Nothing new to import',
    confirm_one: 'Import {{count, number}} event',
    confirm_other: 'Import {{count, number}} events',
    saving: 'Importing your events',
    summary: {
      title: 'Import finished',
      message: 'Your events are in “{{calendar}}”.',
      hiddenMessage:
        'Your events are in “{{calendar}}”, which is hidden. Show it from the Calendars tab.',
      failedTitle: 'The import stopped',
      failedMessage:
        'Saved {{savedCount, number}} of {{totalCount, number}}. Free some space on this phone, then import the rest.',
      retry: 'Import the rest',
      emptyTitle: 'No events to import',
      emptyMessage: 'Check that you exported the right calendar and dates.',
      added: 'Added',
      updated: 'Updated from the file',
      unchanged: 'Already in Nofri',
      unsaved: 'Not saved',
      skipped: 'Skipped · {{count, number}}',
      adjusted: 'Imported with a change · {{count, number}}',
    },
    reason: {
      cancelled: 'It was cancelled.',
      duplicate: 'The file has another copy of it, or a later version.',
      invalidDate: 'One of its dates is missing or isn’t a real date.',
      malformed: 'Its entry in the file is damaged.',
      notEvent: 'It is a task or a journal entry, not an event.',
      outOfRange: 'It falls outside the years 1900 to 2099.',
      subDailyRule: 'It repeats more than once a day.',
      unsupportedRule: 'Nofri can’t read how it repeats.',
      endBeforeStart: 'It ended before it started, so it now ends at its start.',
      notesShortened: 'Its notes were shortened to {{notesLimit, number}} characters.',
      remindersDropped:
        'A reminder was left out. An event can have five, up to four weeks before it starts.',
      unknownZone: 'Its time zone is unknown, so this phone’s was used.',
      unreadableText: 'Some of its text is damaged in the file, or isn’t saved as UTF-8.',
    },
  },
  export: {
    calendar: 'Export as a file',
    preparing: 'Preparing the file',
    emptyCalendar: 'This calendar has no events to export.',
    failed: 'The file couldn’t be created. Free some space on this phone and try again.',
    year: 'Export the feasts and fasts of {{year}}',
    yearName: 'Coptic feasts and fasts {{year}}',
    defaultFileName: 'Calendar',
  },
  backup: {
    title: 'Backup and restore',
    fileName: 'Nofri backup {{date}}',
    file: {
      section: 'Backup file',
      title: 'Calendars, events and settings',
      calendarCount_one: '{{events}} in {{count}} calendar',
      calendarCount_other: '{{events}} in {{count}} calendars',
      accountTitle: 'Synced and shared calendars',
      accountMessage: 'Not in the file. They come back when you sign in.',
      unreadableMessage: 'It won’t be in the file, so keep your earlier backups too.',
      save: 'Save a backup',
    },
    practices: {
      title: 'Include practices',
      message: 'For this file only. Anyone who has it can read them.',
    },
    restore: { title: 'Restore from a file', message: 'Adds to what is here and deletes nothing' },
    snapshot: {
      section: 'With your phone’s backup',
      title: 'Automatic copy',
      message:
        'Nofri keeps a current copy of this phone’s calendars and settings for your iCloud or Android backup, and offers it on a new phone. Practices are never in it.',
      failedTitle: 'The automatic copy is out of date',
      failedMessage: 'It couldn’t be saved. Free some space on this phone.',
    },
  },
  offer: {
    freshInstall: {
      title: 'Bring back your calendars?',
      message:
        'Your phone’s backup has a copy. Automatic copies are paused until you restore or discard it.',
    },
    unreadableData: {
      title: 'An earlier copy may have what is missing',
      message: 'Automatic copies are paused until you restore or discard it.',
    },
    review: 'See what’s in it',
    decline: {
      title: 'Discard this copy?',
      message: 'Events that are only in the copy will be lost.',
      confirm: 'Discard the copy',
    },
  },
  restore: {
    title: 'Restore',
    intro: {
      title: 'Restore from a backup',
      message:
        'Choose a file that you saved from Nofri. You’ll see what’s in it before anything changes.',
    },
    refusal: {
      notBackup: {
        title: 'That isn’t a Nofri backup',
        message:
          'A backup’s name starts with “Nofri backup”. To add an .ics file, use the Calendars tab.',
      },
      newerVersion: {
        title: 'This backup needs a newer version of Nofri',
        message: 'Nothing was changed. Update Nofri, then restore it.',
      },
      damaged: {
        title: 'This backup is damaged',
        message:
          'Nothing was changed. Choose an earlier backup, or save a new one on the phone it came from.',
      },
    },
    savedOn: 'Saved on {{date}}',
    mergeNote:
      'Nothing on this phone is deleted. If an item is in both, the newer version is kept.',
    contents: 'In this backup',
    settings: 'Settings',
    practices: 'Practices and their history',
    confirm: 'Restore',
    saving: 'Restoring your backup',
    failed: {
      title: 'The restore stopped',
      message: 'Nothing was lost. Free some space on this phone, then restore again to finish.',
    },
    finished: {
      title: 'Backup restored',
      message_zero: 'This phone’s events were already up to date.',
      message_one: '{{count, number}} event was added or updated.',
      message_other: '{{count, number}} events were added or updated.',
    },
    uploaded: {
      title: '“{{name}}” was left as it is',
      message: 'It now syncs with your account, so the backup’s events weren’t added to it.',
    },
  },
} as const;
