export const attachments = {
  label: 'Attachments',
  hint: 'PDF or image, up to {{size}} each.',
  untitled: 'Attachment',
  sources: { camera: 'Camera', photos: 'Photos', files: 'Files' },
  denied: {
    camera: 'Vencejo may not use the camera. You can still attach from Files.',
    photos: 'Vencejo may not open your photos. You can still attach from Files.',
    files: 'Vencejo may not open your files.',
  },
  unavailable: {
    camera: 'The camera is not available. You can still attach from Files.',
    photos: 'That photo could not be opened. You can still attach from Files.',
    files: 'That file could not be opened. Save it to this phone and try again.',
  },
  openSettings: 'Open phone settings',
  rejections: {
    tooLarge: '{{name}} is larger than {{size}}. Choose a smaller file.',
    empty: '{{name}} is empty. Choose another file.',
    unsupportedType: '{{name}} is not a PDF or a photo.',
    copyFailed: '{{name}} could not be copied. Check that this phone has free space.',
  },
  countReached: 'This is the maximum of {{count}} attachments.',
  status: {
    unsaved: 'Uploads when you save',
    queued: 'Waiting to upload',
    uploading: 'Uploading…',
    done: 'Uploaded',
    failed: 'Upload failed',
    storageFull: 'Not uploaded: your storage is full',
    rejected: 'Not uploaded: not a valid PDF or photo',
    remote: 'Waiting for the phone that added it',
  },
  retry: 'Retry upload',
  remove: 'Remove {{name}}',
  viewer: {
    offline: {
      title: 'Needs connection',
      hint: 'This file is not on this phone yet. Open it once with a connection to keep it here.',
    },
    remote: {
      title: 'Not uploaded yet',
      hint: 'Open Vencejo with a connection on the phone that added this file.',
    },
    download: {
      title: 'The file could not be downloaded',
      hint: 'Check your connection and try again.',
    },
    display: {
      title: 'This file cannot be shown',
      hint: 'It may be damaged, protected by a password or in a format that this phone cannot show.',
    },
  },
};
