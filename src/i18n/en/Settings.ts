export const settings = {
  ai: {
    title: 'How AI is used',
    body: 'The cases and their artwork were drafted with generative AI. In the mock court an AI model plays the judge: its statements, verdicts and scores are labelled, may be wrong, and can be reported. The deadline tool uses no AI.',
    given: 'You have agreed to send mock-court text to an AI model.',
    notGiven:
      'Nothing goes to an AI model until you agree. You will be asked before you submit a brief.',
    withdraw: 'Withdraw consent',
  },
  data: {
    title: 'What is stored, and what is sent',
    storedTitle: 'Stored on this device',
    stored:
      'Your runs and endings, hearings, reports, deadline matters and settings. There is no account, and none of this follows you to a new phone.',
    sentTitle: 'Sent',
    sent: 'A brief and your replies go through our server to an AI model, and our server keeps neither. A report sends its reason, your note and the reported AI answer. Deadline matters are never sent. There is no analytics or crash tracking.',
  },
  sources: {
    title: 'Sources and licences',
    law: 'The law is as in force on {{date}}. Statutes and rulings come from the National Law Information Center, and are summarised in our own words.',
    site: 'National Law Information Center',
    independent:
      'Casefork is independent. It is not affiliated with any court, government body or the Korea Legal Aid Corporation.',
    licences:
      'Pretendard typeface © Kil Hyung-jin, SIL Open Font License 1.1. Ionicons © Ionic, MIT licence. Built with React Native, Expo and other open-source libraries under their MIT licences.',
  },
  erase: {
    action: 'Erase my data',
    title: 'Erase everything on this device?',
    body: 'Your runs, endings, hearings, unsent reports, deadline matters and settings will be erased. This cannot be undone.',
    failed: 'The device refused to erase some data. Please try again.',
  },
};
