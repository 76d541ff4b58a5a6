export default {
  title: 'Your data',
  about:
    'Your records stay on this device and out of its cloud backup. To keep a copy, or to move to a new phone, export them and import the file there.',
  export: 'Export as JSON',
  exportHint:
    'The file holds your notes and experiments as plain text. It holds no health data.',
  import: 'Import from a file',
  imported_zero: 'The file holds nothing new, so nothing has changed.',
  imported_one: '1 record was added or updated.',
  imported_other: '{{count, number}} records were added or updated.',
  leftOut: {
    sessions_one: '1 break that had not finished was left out.',
    sessions_other: '{{count}} breaks that had not finished were left out.',
    feedback_one: '1 feeling without a finished break was left out.',
    feedback_other:
      '{{count}} feelings without a finished break were left out.',
    experiments_one: '1 experiment that you deleted stays deleted.',
    experiments_other: '{{count}} experiments that you deleted stay deleted.',
  },
  erase: {
    button: 'Delete all data',
    title: 'Delete everything on this device?',
    text: 'Your breaks, notes, experiments, reminders and settings will be gone for good, and you will be signed out. A purchased unlock stays.',
    confirm: 'Delete everything',
  },
  failure: {
    unfinished:
      'Your records are deleted, but something else, such as a reminder or a setting, could not be cleared. The app will try again when it next opens.',
    notExported:
      'The file could not be made or shared. Check that the device has free space, then try again.',
    unreadable:
      'That file could not be opened. If it is in cloud storage, save it to this device first. Nothing has changed.',
    tooLarge:
      'That file is over {{megabytes}} MB, which is too large to import. Nothing has changed.',
    empty: 'That file is empty. Export it again. Nothing has changed.',
    encoding:
      'That file is not UTF-8 text. Choose the exported .json file or, if you edited it, save it as UTF-8. Nothing has changed.',
    notJson:
      'That file is not valid JSON. It may be another kind of file, damaged or cut short. Nothing has changed.',
    notAnExport:
      'That file is not a Workday Break export. Choose one made with “Export as JSON”. Nothing has changed.',
    newer:
      'That file was exported by a newer version of Workday Break. Update the app to import it. Nothing has changed.',
    badPart:
      'That file is damaged: its “{{part}}” is missing or invalid. Nothing has changed.',
    damaged:
      'That file is damaged: in “{{list}}”, record {{number}} has a missing or invalid “{{field}}”. Nothing has changed.',
  },
};
