import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appeal } from '@/src/api/generated/sdk';
import { AppText, Banner, Button, TextField } from '@/src/components/ui';
import { getAppealState } from '@/src/features/appeals';
import { AttachmentsEditor, useIsPickingAttachments } from '@/src/features/attachments';
import { countCodePoints, normalizeMultilineText } from '@/src/utils/text';

import { type AdditionDraft, isDraftEmpty, MAX_MESSAGE_LENGTH } from '../../rules/additionDraft';
import { getAdditionDirectory } from '../../storage/additionDraftStore';

interface AdditionFormProps {
  appeal: Appeal;
  initialDraft: AdditionDraft;
  /** Why the last send failed. */
  failureMessage: string | undefined;
  onChange: (draft: AdditionDraft) => void;
  onSubmit: (draft: AdditionDraft) => void;
}

export function AdditionForm({
  appeal,
  initialDraft,
  failureMessage,
  onChange,
  onSubmit,
}: AdditionFormProps): ReactElement {
  const { t } = useTranslation(['tracking', 'appealForm', 'problems']);
  // The query cache notifies asynchronously, which would move the caret of a controlled input.
  const [draft, setDraft] = useState(initialDraft);
  const isPicking = useIsPickingAttachments();
  const length = countCodePoints(normalizeMultilineText(draft.text));
  const excessLength = length - MAX_MESSAGE_LENGTH;
  const isClosed = getAppealState(appeal.status) === 'closed';
  // A file whose response was lost is in the draft, and the server has already counted it.
  const maxFileCount = Math.max(appeal.remainingAttachmentCount, draft.attachments.length);

  function changeDraft(nextDraft: AdditionDraft): void {
    setDraft(nextDraft);
    onChange(nextDraft);
  }

  function getDisabledReason(): string | undefined {
    if (isClosed) {
      return t('addition.closed');
    }
    if (excessLength > 0) {
      return t('addition.tooLong');
    }
    return isDraftEmpty(draft) ? t('addition.empty') : undefined;
  }
  const disabledReason = getDisabledReason();

  return (
    <>
      <TextField
        multiline
        label={t('addition.message')}
        placeholder={t('addition.placeholder')}
        hint={t('appealForm:notes.autosave')}
        counter={t('appealForm:text.counter', { length, maxLength: MAX_MESSAGE_LENGTH })}
        error={excessLength > 0 ? t('appealForm:text.excess', { count: excessLength }) : undefined}
        value={draft.text}
        onChangeText={(text) => changeDraft({ ...draft, text })}
      />
      {maxFileCount > 0 && (
        <AttachmentsEditor
          attachments={draft.attachments}
          maxCount={maxFileCount}
          directoryPath={getAdditionDirectory(appeal)}
          onChange={(attachments) => changeDraft({ ...draft, attachments })}
        />
      )}
      {!isClosed && draft.attachments.length === maxFileCount && (
        <Banner
          tone="neutral"
          message={
            appeal.status === 'submitted'
              ? t('addition.moreFilesAfterRegistration')
              : t('problems:attachment_limit_reached')
          }
        />
      )}
      {failureMessage !== undefined && (
        <Banner tone="danger" title={t('addition.failed')} message={failureMessage} />
      )}
      <Button
        label={t('addition.send')}
        isDisabled={disabledReason !== undefined || isPicking}
        onPress={() => onSubmit(draft)}
      />
      {disabledReason !== undefined && (
        <AppText variant="caption" align="center">
          {disabledReason}
        </AppText>
      )}
    </>
  );
}
