import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasProblemCode, isRetryableError } from '@/src/api';
import type { Appeal } from '@/src/api/generated/sdk';
import { FormScreen } from '@/src/components/layout';
import { QueryPlaceholder } from '@/src/components/query';
import { AppText, Column } from '@/src/components/ui';
import { SaveFailureNotice } from '@/src/features/appeals';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { FileStorageError } from '@/src/services';

import { useAdditionDraft } from '../../hooks/useAdditionDraft';
import { useIsSendingAddition, useSendAddition } from '../../hooks/useSendAddition';
import { isDraftEmpty } from '../../rules/additionDraft';
import { AdditionForm } from './AdditionForm';
import { AdditionProgress } from './AdditionProgress';
import { DeleteAdditionButton } from './DeleteAdditionButton';

export function AdditionEditor({ appeal }: { appeal: Appeal }): ReactElement {
  const { t } = useTranslation(['tracking', 'appeals']);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const draftState = useAdditionDraft(appeal);
  const { draftQuery, hasSaveFailed, saveDraft, deleteDraft } = draftState;
  const { mutation, progress } = useSendAddition(appeal, draftState);
  const isSending = useIsSendingAddition(appeal.id);
  const draft = draftQuery.data;

  function describeFailure(error: Error): string {
    if (error instanceof FileStorageError && error.code === 'fileMissing') {
      return t('addition.fileMissing', { fileName: progress?.fileName });
    }
    if (hasProblemCode(error, 'idempotency_conflict')) {
      return t('addition.earlierTextArrived');
    }
    const reason = getErrorMessage(error);
    return isRetryableError(error) ? `${reason}\n${t('addition.keptAsDraft')}` : reason;
  }

  if (!draft) {
    return <QueryPlaceholder query={draftQuery} />;
  }

  return (
    <>
      <SaveFailureNotice hasSaveFailed={hasSaveFailed} onRetry={() => saveDraft(draft)} />
      <FormScreen>
        <Column gap="xxs">
          <AppText variant="subheading">
            {t('appeals:number', { registrationNo: appeal.registrationNo })}
          </AppText>
          <AppText variant="caption">{appeal.recipientOfficeName}</AppText>
        </Column>
        {isSending ? (
          <AdditionProgress progress={progress} />
        ) : (
          <AdditionForm
            // After each attempt the form starts again from what is still unsent.
            key={`${mutation.submittedAt}-${mutation.status}`}
            appeal={appeal}
            initialDraft={draft}
            failureMessage={mutation.error ? describeFailure(mutation.error) : undefined}
            onChange={saveDraft}
            onSubmit={mutation.mutate}
          />
        )}
        {!isSending && !isDraftEmpty(draft) && (
          <DeleteAdditionButton onConfirm={() => deleteDraft().finally(navigation.goBack)} />
        )}
      </FormScreen>
    </>
  );
}
