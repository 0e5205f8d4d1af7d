import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, Column, IconCircle, Row } from '@/src/components/ui';

import type { DraftContent } from '../../storage/localAppeal';
import { APPEAL_TYPE_APPEARANCES } from '../appealTypeAppearances';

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
      {values.escalatesAppealId ? <Banner icon="north" message={t('notes.escalation')} /> : null}
      {values.inspectionRegistryNo ? (
        <Banner
          icon="fact-check"
          message={t('notes.inspection', { registryNo: values.inspectionRegistryNo })}
        />
      ) : null}
    </>
  );
}
