export { uploadLocalAttachment } from './api/uploadLocalAttachment';
export { AttachmentsEditor } from './components/AttachmentsEditor';
export { FilePreviewSheet } from './components/FilePreviewSheet';
export { RemoteAttachmentRow } from './components/RemoteAttachmentRow';
export { useIsPickingAttachments } from './hooks/useAttachmentPicker';
export { useFilePreview } from './hooks/useFilePreview';
export { usePrivateFile } from './hooks/usePrivateFile';
export { copyAttachments } from './storage/copyAttachments';
export { type LocalAttachment, localAttachmentSchema } from './storage/localAttachment';
