import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, Column, IconCircle, Row } from '@/src/components/ui';

import type { AppealValues, DraftContent } from '../../storage/localAppeal';
import { APPEAL_TYPE_APPEARANCES } from '../appealTypeAppearances';

/** The link can be removed, because the server refuses it once the original is back in review. */
function EscalationNote(): ReactElement | null {
  const { t } = useTranslation('appealForm');
  const { value, onChange } = useController<AppealValues>({ name: 'escalatesAppealId' }).field;
  if (!value) {
    return null;
  }

  return (
    <Banner
      icon="north"
      message={t('notes.escalation')}
      action={{ label: t('notes.unlinkEscalation'), onPress: () => onChange('') }}
    />
  );
}

/** The type of the appeal, and what a person should know before they write it. */
export function FormNotes({ draft: { type, values } }: { draft: DraftContent }): ReactElement {
  const { t } = useTranslation(['appealForm', 'appeals']);
  return (
    <>
      <Row gap="xl">
        <IconCircle {...APPEAL_TYPE_APPEARANCES[type]} />
        <Column gap="xxs" isFlexible>
          <AppText role="heading" variant="heading">
            {t(`appeals:types.${type}.title`)}
          </AppText>
          <AppText variant="caption">{t('notes.autosave')}</AppText>
        </Column>
      </Row>
      {type === 'extremism' && (
        <Banner
          icon="lock-outline"
          title={t('notes.anonymityTitle')}
          message={t('notes.anonymity')}
        />
      )}
      <EscalationNote />
      {values.inspectionRegistryNo ? (
        <Banner
          icon="fact-check"
          message={t('notes.inspection', { registryNo: values.inspectionRegistryNo })}
        />
      ) : null}
    </>
  );
}
