export { uploadLocalAttachment } from './api/uploadLocalAttachment';
export { AttachmentPicker } from './components/AttachmentPicker';
export { AttachmentRow } from './components/AttachmentRow';
export { AttachmentsEditor } from './components/AttachmentsEditor';
export { FilePreviewSheet } from './components/FilePreviewSheet';
export { useIsPickingAttachments } from './hooks/useAttachmentPicker';
export { useFilePreview } from './hooks/useFilePreview';
export { copyAttachments } from './storage/copyAttachments';
export { type LocalAttachment, localAttachmentSchema } from './storage/localAttachment';
