import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasProblemCode } from '@/src/api';
import { LeaveDialog } from '@/src/components/navigation';
import { EmptyState, SkeletonCards } from '@/src/components/ui';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';

import { SetUnavailableNotice } from './SetUnavailableNotice';

interface SubmissionStatusProps {
  query: UseQueryResult;
  onReplay: () => void;
}

/** Replaces the result while the answers are being sent, or after that has failed. */
export function SubmissionStatus({ query, onReplay }: SubmissionStatusProps): ReactElement {
  const { t } = useTranslation('quiz');
  const getErrorMessage = useErrorMessage();
  const { error, refetch } = query;

  if (hasProblemCode(error, 'not_found')) {
    return <SetUnavailableNotice />;
  }
  if (hasProblemCode(error, 'quiz_set_changed')) {
    return (
      <EmptyState
        icon="update"
        title={t('result.notScored')}
        hint={getErrorMessage(error)}
        action={{ label: t('result.replay'), onPress: onReplay }}
      />
    );
  }
  return (
    <>
      {error ? (
        <EmptyState
          icon="cloud-off"
          tone="warning"
          title={t('result.notSent')}
          hint={getErrorMessage(error)}
          action={{ label: t('result.resend'), onPress: refetch }}
        />
      ) : (
        <SkeletonCards count={3} />
      )}
      <LeaveDialog
        title={t('result.leaveTitle')}
        message={t('result.leaveMessage')}
        leaveLabel={t('leave')}
      />
    </>
  );
}
