export const attachments = {
  label: 'Attachments',
  counter: '{{fileCount}} of {{maxCount}}',
  hint: 'PDF, JPG, PNG or DOCX, up to {{maxSize}} each',
  open: 'Open {{fileName}}',
  share: 'Share {{fileName}}',
  downloading: 'Downloading {{fileName}}',
  saved: 'File saved',
  previewFailed: 'This file could not be opened',
  cameraDenied: 'To take a photo, allow Otklik to use the camera in the phone’s settings.',
  sources: {
    files: { title: 'Files', label: 'Attach from Files' },
    photos: { title: 'Photos', label: 'Attach from Photos' },
    camera: { title: 'Camera', label: 'Attach from Camera' },
  },
  removal: { label: 'Remove {{fileName}}', title: 'Remove this file?', confirm: 'Remove' },
  rejections: {
    tooMany: '“{{fileName}}” was not added: the limit on the number of files is reached.',
    tooLarge: '“{{fileName}}” is {{size}}, and the limit is {{maxSize}}.',
    unsupportedType: '“{{fileName}}” is empty, or is not a PDF, JPG, PNG or DOCX file.',
    diskFull: '“{{fileName}}” was not added: there is no space left on the phone.',
    unreadable: '“{{fileName}}” could not be read. Choose it again.',
  },
};
