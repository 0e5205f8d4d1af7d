import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, ErrorText } from '@/src/components/ui';
import { useIsPickingAttachments } from '@/src/features/attachments';

import { useSubmitAppeal } from '../../hooks/useSubmitAppeal';
import { listInvalidFields } from '../../rules/appealFormSchema';
import type { AppealValues, DraftContent } from '../../storage/localAppeal';
import { ConsentField } from './ConsentField';

function SubmitButton({ draft }: { draft: DraftContent }): ReactElement {
  const { t } = useTranslation('appealForm');
  const { control, handleSubmit } = useFormContext<AppealValues>();
  const submission = useSubmitAppeal(draft);
  const isPickingAttachments = useIsPickingAttachments();
  const invalidFields = useWatch({
    control,
    compute: (values: AppealValues) => listInvalidFields(draft.type, values),
  });

  return (
    <>
      {invalidFields.length > 0 && (
        <Banner
          tone="neutral"
          icon="checklist"
          title={t('submit.missing')}
          message={invalidFields.map((name) => t(`fields.${name}`)).join(', ')}
        />
      )}
      <ErrorText message={submission.isError ? t('submit.failed') : undefined} />
      <Button
        label={t('submit.label')}
        icon="send"
        isDisabled={invalidFields.length > 0}
        isLoading={submission.isPending || isPickingAttachments}
        onPress={handleSubmit((values) => submission.mutate(values))}
      />
    </>
  );
}

export function SubmitSection({ draft }: { draft: DraftContent }): ReactElement {
  return (
    <Card>
      <ConsentField />
      <SubmitButton draft={draft} />
    </Card>
  );
}
