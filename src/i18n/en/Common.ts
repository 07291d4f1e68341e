export const common = {
  appName: 'Casefork',
  back: 'Go back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  edit: 'Edit',
  retry: 'Retry',
  loading: 'Loading…',
  language: 'Language',
  call: 'Call {{name}}, {{phone}}',
  referral: { lead: 'A real dispute? Get free advice.', agency: 'Korea Legal Aid Corporation' },
  crash: { title: 'Something went wrong', body: 'What you saved is safe. Please try again.' },
  unloaded: { title: 'This part has not loaded', body: 'Check your connection, then try again.' },
  missing: { title: 'Nothing here', body: 'It may have been deleted, or the link may be wrong.' },
  discard: {
    title: 'Leave without saving?',
    message: 'What you entered here will be lost.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  storage: {
    damaged:
      'Some saved data could not be read. It has been kept aside, and everything else is as you left it.',
    unsaved:
      'Your latest changes could not be saved. Free some storage and retry before you close the app.',
  },
};
