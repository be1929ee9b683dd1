export default {
  title: 'Settings',
  units: 'Units',
  metric: 'Metric',
  imperial: 'Imperial',
  unitsExample: 'Shown as {{weight}}, {{length}} and {{volume}}. Changing units never changes what is stored.',
  backup: 'Backup',
  backupHint:
    'Export makes one zip with every record and photo, and a spreadsheet of the entries. Restore adds such a file to this diary, and deletes nothing.',
  export: 'Export',
  restore: 'Restore',
  exported: 'Exported as {{name}}.',
  exportOffered: 'You have a backup only if you saved or sent {{name}} from the share sheet.',
  exportFailed: 'The diary could not be exported. Check that the device has free space, then try again.',
  photosLeftOut_one:
    '{{count}} photo is not in it: it has not arrived on this device or is damaged, or the zip reached 500 MB.',
  photosLeftOut_other:
    '{{count}} photos are not in it: they have not arrived on this device or are damaged, or the zip reached 500 MB.',
  setAside_one:
    'This release cannot read {{count, number}} record. It is kept as it is in diary.json, under “setAside”, and is not in the spreadsheet.',
  setAside_other:
    'This release cannot read {{count, number}} records. They are kept as they are in diary.json, under “setAside”, and are not in the spreadsheet.',
  deletedSince_one: 'Bring back {{count, number}} deleted record?',
  deletedSince_other: 'Bring back {{count, number}} deleted records?',
  deletedSinceHint: 'The file holds profiles, entries, cards or reports that have since been deleted from this diary.',
  bringBack: 'Bring back',
  leaveDeleted: 'Leave deleted',
  restored:
    'Restored: {{added, number}} added, {{updated, number}} updated, {{kept, number}} kept, {{skipped, number}} skipped.',
  photosMissing_one: '{{count}} photo was not in the file.',
  photosMissing_other: '{{count}} photos were not in the file.',
  conflictsRestored_one: '{{count, number}} record has more than one copy, for you to choose between.',
  conflictsRestored_other: '{{count, number}} records have more than one copy, for you to choose between.',
  leftAside_one: '{{count, number}} record that this release cannot read was left in the file.',
  leftAside_other: '{{count, number}} records that this release cannot read were left in the file.',
  unchanged: 'Nothing was changed.',
  refused: {
    notJson:
      'This file is not a diary: it is neither a zip nor whole JSON text in UTF-8. Choose the zip that Export made, or its diary.json.',
    notADiary: 'This file is not a diary: it lacks a “format” number with lists of children and events.',
    newer: 'This file was made by a newer release. Update the app to restore it.',
    damaged: 'This zip is damaged, cut short or locked with a password.',
    noDiaryInside: 'This zip has no diary.json in it.',
    tooBig: 'This file is too large. The limit is {{megabytes}} MB.',
    notAPhoto: '{{file}} in this zip is not a JPEG image.',
    unknownChild: 'Record {{position}} of “{{list}}” belongs to a child who is neither in the file nor in this diary.',
    badField: 'Record {{position}} of “{{list}}” has a fault in “{{field}}”.',
    badRecord: 'Record {{position}} of “{{list}}” is not a record.',
    unstored: 'The file could not be read or stored. Check that the device has free space.',
  },
  noAdvice: 'This app keeps records and gives no medical advice. In an emergency, call your emergency services.',
} as const;
