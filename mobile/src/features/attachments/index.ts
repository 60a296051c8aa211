export { AttachmentsProvider, useAttachmentFiles } from './AttachmentsProvider';
export { AttachmentRow } from './components/AttachmentRow';
export { AttachmentsField } from './components/AttachmentsField';
export { useWaitingUploads } from './hooks/useWaitingUploads';
