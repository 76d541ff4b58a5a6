export default {
  failure: {
    open: 'Your records could not be opened. Nothing has been changed or deleted. Check that the device has free space, then try again.',
    newer:
      'Your records were saved by a newer version of Workday Break. Update the app to open them. Nothing has been changed.',
    otherTab:
      'Workday Break is open in another tab. Close that tab, then try again.',
    read: 'Your records could not be read. Nothing has been changed. Please try again.',
    write:
      'That could not be saved. Check that the device has free space, then try again.',
    settings:
      'Your settings could not be saved, so this change lasts only until the app closes. Check that the device has free space.',
  },
};
