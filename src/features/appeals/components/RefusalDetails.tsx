import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Row } from '@/src/components/ui';
import { useLanguage } from '@/src/hooks/useLanguage';
import { getProblemMessage } from '@/src/i18n';

import { useLocalAppealActions } from '../hooks/useLocalAppealActions';
import { FIELD_NAMES } from '../rules/appealFormSchema';
import type { RefusedAppeal } from '../storage/localAppeal';
import { useStyles } from '../styles/RefusalDetails.styles';

interface RefusalDetailsProps {
  appeal: RefusedAppeal;
  onDraftCreated: (draftId: string) => void;
}

/** Why an appeal was not sent, with buttons to edit it or send it again. */
export function RefusalDetails({ appeal, onDraftCreated }: RefusalDetailsProps): ReactElement {
  const { t } = useTranslation(['appeals', 'appealForm']);
  const styles = useStyles();
  const language = useLanguage();
  const { resendAppeal, editAppeal, isPending } = useLocalAppealActions();
  const { code, fieldNames, fileName } = appeal.refusal;
  const fields = FIELD_NAMES.filter((name) => fieldNames.includes(name))
    .map((name) => t(`appealForm:fields.${name}`))
    .join(', ');
  const lines = [
    getProblemMessage(code, language),
    fileName && t('outbox.refusedFile', { fileName }),
    fields && t('outbox.refusedFields', { fields }),
  ];

  return (
    <>
      <Banner tone="danger" message={lines.filter(Boolean).join('\n')} />
      <Row isWrapping>
        <Button
          variant="secondary"
          isCompact
          label={t('outbox.edit')}
          isLoading={isPending}
          style={styles.action}
          onPress={() => editAppeal(appeal, onDraftCreated)}
        />
        <Button
          variant="text"
          label={t('outbox.sendAgain')}
          isDisabled={isPending}
          style={styles.action}
          onPress={() => resendAppeal(appeal.id)}
        />
      </Row>
    </>
  );
}
