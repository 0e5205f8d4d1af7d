export const tracking = {
  title: 'Appeal',
  extended: 'Deadline extended',
  nextStep: {
    title: 'What happens next',
    submitted:
      'The office has your appeal and will register it within a few days. You do not need to do anything.',
    registered:
      'An officer will take your appeal into review. You can add a message or a document at any time.',
    inReview:
      'An officer is checking the facts. The answer will appear here, and you will get an e-mail about it.',
    overdue:
      'The office has missed its deadline and must still answer. You can wait, or complain to a higher office now.',
    answered:
      'The review is over. If you disagree with the answer, you can complain to a higher office.',
    rejected:
      'The office will not review this appeal. You can address the reason in a new appeal, or complain to a higher office.',
    redirected:
      'Another body now has your appeal and its files, with a new number and deadline. You do not need to file it again.',
    withdrawn:
      'You withdrew this appeal, so it will not be answered. You can file a new one at any time.',
  },
  replyTitles: {
    answered: 'Answer',
    rejected: 'Why it was rejected',
    redirected: 'Why it was redirected',
  },
  retracted: 'Retracted',
  retractionReason: 'A new reply will replace it. Reason: {{reason}}',
  openRedirected: 'Follow the redirected appeal',
  openOriginal: 'Open the original appeal',
  showFullText: 'Show full text',
  timelineTitle: 'History',
  events: {
    messageAdded: 'You added a message',
    attachmentAdded: 'You added a document',
    extended: 'Deadline extended to {{date}}',
    replyRetracted: 'The office retracted its reply',
  },
  content: {
    title: 'Your appeal',
    applicant: 'Applicant',
    inspectionRegistryNo: 'Inspection number',
  },
  receipt: {
    title: 'PDF receipt',
    description: 'A record of what you filed and when, with the reply once there is one',
    fileName: 'Appeal {{registrationNo}}.pdf',
    open: 'Open receipt',
    save: 'Save receipt',
    share: 'Share receipt',
  },
  withdrawal: {
    label: 'Withdraw appeal',
    title: 'Withdraw this appeal?',
    message:
      'The office will stop reviewing it, and you will get no answer. This cannot be undone.',
    confirm: 'Withdraw',
    done: 'Appeal withdrawn',
  },
  escalation: {
    label: 'Escalate to a higher office',
    filed: 'You have already escalated this appeal, as No. {{registrationNo}}.',
    open: 'Open the escalation',
    texts: {
      answered:
        'On {{filingDate}} I filed appeal No. {{registrationNo}} (recipient: {{officeName}}).\n\nI disagree with the answer of {{date}}. I ask you to check whether it is lawful and well founded, and to review my appeal on its merits.',
      rejected:
        'On {{filingDate}} I filed appeal No. {{registrationNo}} (recipient: {{officeName}}).\n\nIt was rejected on {{date}}. I disagree, and ask you to check whether the rejection is lawful and to review my appeal on its merits.',
      overdue:
        'On {{filingDate}} I filed appeal No. {{registrationNo}} (recipient: {{officeName}}).\n\nThe answer was due by {{date}}, and I have not received it. I ask you to look into the delay and to ensure that my appeal is answered.',
    },
  },
  addition: {
    label: 'Add a message or document',
    title: 'Add to the appeal',
    message: 'Message',
    placeholder: 'New facts, a correction or a question',
    send: 'Send',
    sending: 'Sending your addition',
    sendingHint: 'You can leave this screen: sending continues while the app is open.',
    sent: 'Added to the appeal',
    failed: 'Sending did not finish',
    unsent: 'You have an unsent addition to this appeal.',
    showUnsent: 'Show the addition',
    keptAsDraft:
      'What is unsent stays here as a draft until you press Send. Nothing will be added twice.',
    failedInBackground:
      'Your addition to appeal No. {{registrationNo}} was not sent. Open the appeal to send it again.',
    earlierTextArrived:
      'The office received this message before you edited it. Press Send to add the edited text as a second message.',
    empty: 'Write a message or attach a file',
    tooLong: 'The message is too long',
    closed:
      'The appeal is closed, so this cannot be sent. You can copy the text into a new appeal.',
    moreFilesAfterRegistration: 'You can add more files once the appeal is registered.',
    fileMissing: '“{{fileName}}” is no longer on the phone. Remove it and attach it again.',
  },
};
