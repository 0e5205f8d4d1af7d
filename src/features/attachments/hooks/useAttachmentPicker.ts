import { useIsMutating, useMutation } from '@tanstack/react-query';

import { useServices } from '@/src/hooks/useServices';
import type { FilePath, Pickers, PickResult } from '@/src/services';

import { ATTACHMENT_MIME_TYPES } from '../rules/attachmentType';
import { type AttachmentRejection, importAttachments } from '../storage/importAttachments';
import type { LocalAttachment } from '../storage/localAttachment';

const PICK_MUTATION_KEY = ['pickAttachments'];

export type AttachmentSource = 'files' | 'photos' | 'camera';

export interface AttachmentPickerOptions {
  /** Picked files are copied into it at once. */
  directoryPath: FilePath;
  /** How many more files may be added. */
  maxCount: number;
  onPick: (attachments: LocalAttachment[]) => void;
}

interface AttachmentPickerState {
  pickAttachments: (source: AttachmentSource) => void;
  /** The source whose files are being picked or copied. */
  activeSource: AttachmentSource | undefined;
  /** The other sources need no permission. */
  isCameraDenied: boolean;
  rejections: AttachmentRejection[];
  error: Error | null;
}

function openPicker(
  pickers: Pickers,
  source: AttachmentSource,
  maxCount: number,
): Promise<PickResult> {
  switch (source) {
    case 'files':
      return pickers.pickFiles(ATTACHMENT_MIME_TYPES);
    case 'photos':
      return pickers.pickPhotos(maxCount);
    case 'camera':
      return pickers.takePhoto();
  }
}

export function useAttachmentPicker({
  directoryPath,
  maxCount,
  onPick,
}: AttachmentPickerOptions): AttachmentPickerState {
  const { pickers, fileStorage } = useServices();
  const mutation = useMutation({
    mutationKey: PICK_MUTATION_KEY,
    mutationFn: async (source: AttachmentSource) => {
      const result = await openPicker(pickers, source, maxCount);
      const files = result.status === 'picked' ? result.files : [];
      const imported = await importAttachments(files, { fileStorage, directoryPath, maxCount });
      pickers.releaseFiles(files);
      return { ...imported, isDenied: result.status === 'denied' };
    },
    onSuccess: ({ attachments }) => {
      if (attachments.length > 0) {
        onPick(attachments);
      }
    },
  });

  return {
    pickAttachments: mutation.mutate,
    activeSource: mutation.isPending ? mutation.variables : undefined,
    isCameraDenied: mutation.data?.isDenied ?? false,
    rejections: mutation.data?.rejections ?? [],
    error: mutation.error,
  };
}

/** A form must not be submitted while this is true, or it would go without the picked files. */
export function useIsPickingAttachments(): boolean {
  return useIsMutating({ mutationKey: PICK_MUTATION_KEY }) > 0;
}
