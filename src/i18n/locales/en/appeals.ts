export const appeals = {
  newAppeal: 'New appeal',
  number: 'No. {{registrationNo}}',
  types: {
    general: {
      title: 'General appeal',
      description: 'To a prosecutor’s office or another government body',
    },
    serviceFamily: {
      title: 'Service participant and family rights',
      description: 'Payments, benefits, treatment and other guarantees',
    },
    minors: {
      title: "Minors' rights",
      description: 'A child’s safety, schooling, health or support',
    },
    extremism: {
      title: 'Report extremism',
      description: 'Materials or calls to violence, online or nearby',
    },
    entrepreneur: {
      title: 'Entrepreneur direct line',
      description: 'Unlawful inspections and pressure on a business',
    },
  },
  statuses: {
    draft: 'Draft',
    sending: 'Sending',
    refused: 'Not sent',
    submitted: 'Submitted',
    registered: 'Registered',
    inReview: 'In review',
    answered: 'Answered',
    redirected: 'Redirected',
    rejected: 'Rejected',
    withdrawn: 'Withdrawn',
  },
  progress: {
    label: 'Step {{step}} of {{stepCount}}',
    filed: 'Filed',
    review: 'Review',
    outcome: 'Outcome',
  },
  dates: {
    due: 'Answer due by {{date}}',
    overdue: 'Overdue: was due by {{date}}',
    closed: 'Closed on {{date}}',
  },
  filters: { all: 'All', unsent: 'Unsent', open: 'Open', closed: 'Closed' },
  hub: {
    title: 'Stand up for your rights',
    subtitle: 'No queues or paperwork, even on a weak network',
    refused: 'One of your appeals was not sent.',
    showRefused: 'See why',
  },
  list: {
    title: 'My Appeals',
    open: 'Go to My Appeals',
    filterLabel: 'Which appeals to show',
    resumeDraft: 'Continue',
    incomplete: 'Part of this list could not be loaded.',
    storageFailed: 'Drafts and unsent appeals could not be read. Restart the app.',
    fileCount_one: '{{count}} file',
    fileCount_other: '{{count}} files',
  },
  empty: {
    all: {
      title: 'You have no appeals yet',
      hint: 'Each appeal that you file appears here with its status and deadline.',
    },
    unsent: {
      title: 'Nothing unsent',
      hint: 'Drafts and appeals that are waiting to be sent appear here.',
    },
    open: { title: 'No open appeals', hint: 'Appeals that await an answer appear here.' },
    closed: { title: 'No closed appeals', hint: 'An appeal appears here once it is decided.' },
  },
  deletion: {
    draft: { label: 'Delete draft', title: 'Delete this draft?' },
    refused: { label: 'Delete unsent appeal', title: 'Delete this unsent appeal?' },
    message: 'Its text and attachments will be deleted from the app. This cannot be undone.',
  },
  outbox: {
    waitingTitle: 'Waiting for network',
    waitingMessage: 'Your appeal will be sent automatically. You do not need to file it again.',
    progressLabel: 'Upload progress',
    uploading: 'Uploading files: {{percent}}%',
    confirming: 'Getting a registration number',
    queued: 'In the queue to be sent',
    nextAttempt: 'Next attempt at {{time}}',
    sendNow: 'Try now',
    sendAgain: 'Send again',
    edit: 'Edit',
    refusedFile: 'File: {{fileName}}',
    refusedFields: 'Check: {{fields}}',
  },
  confirmation: {
    title: 'Confirmation',
    registrationNo: 'Registration number',
    copyNumber: 'Copy number',
    sending: {
      title: 'Sending your appeal',
      message: 'It is saved on this phone, so you can leave this screen.',
    },
    refused: {
      title: 'The appeal was not sent',
      message: 'Nothing is lost. You can edit it or send it again.',
    },
    submitted: {
      title: 'Appeal submitted',
      message: 'We will tell you about each change, here and by e-mail.',
    },
  },
};
