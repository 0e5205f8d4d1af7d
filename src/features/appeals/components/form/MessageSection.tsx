import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Office } from '@/src/api/generated/sdk';
import { FormSection } from '@/src/components/ui';
import { AttachmentsEditor } from '@/src/features/attachments';
import { OfficeField } from '@/src/features/offices';
import { useAccountId } from '@/src/hooks/useAccountId';

import { MAX_ATTACHMENT_COUNT } from '../../rules/appealFormSchema';
import {
  type AppealValues,
  type DraftContent,
  getAppealDirectory,
} from '../../storage/localAppeal';
import { AppealTextField } from './AppealTextField';
import { FormTextField } from './FormTextField';
import { TopicField } from './TopicField';

function isProsecutorOffice(office: Office): boolean {
  return office.kind === 'prosecutor';
}

export function MessageSection({ draft: { id, type } }: { draft: DraftContent }): ReactElement {
  const { t } = useTranslation('appealForm');
  const accountId = useAccountId();

  return (
    <FormSection title={t('sections.message')}>
      {type !== 'extremism' && (
        <Controller<AppealValues, 'recipientOfficeId'>
          name="recipientOfficeId"
          render={({ field }) => (
            <OfficeField
              label={t('fields.recipientOfficeId')}
              officeId={field.value}
              isSelectable={type === 'entrepreneur' ? isProsecutorOffice : undefined}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <TopicField />
      {type === 'extremism' && (
        <FormTextField
          name="linkOrLocation"
          nextName="text"
          isOptional
          hint={t('hints.linkOrLocation')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <AppealTextField />
      <Controller<AppealValues, 'attachments'>
        name="attachments"
        render={({ field }) => (
          <AttachmentsEditor
            attachments={field.value}
            maxCount={MAX_ATTACHMENT_COUNT}
            directoryPath={getAppealDirectory(accountId, id)}
            onChange={field.onChange}
          />
        )}
      />
    </FormSection>
  );
}
