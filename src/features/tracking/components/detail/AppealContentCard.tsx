import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appeal } from '@/src/api/generated/sdk';
import { AppText, Card, DetailRow, Divider } from '@/src/components/ui';
import { useTopics } from '@/src/features/appeals';
import { RemoteAttachmentRow } from '@/src/features/attachments';
import { useLanguage } from '@/src/hooks/useLanguage';

import { ExpandableText } from './ExpandableText';

export function AppealContentCard({ appeal }: { appeal: Appeal }): ReactElement {
  const { t } = useTranslation(['tracking', 'appeals', 'appealForm']);
  const language = useLanguage();
  const topic = useTopics().data?.find(({ id }) => id === appeal.topic);
  const fullName = [appeal.surname, appeal.givenName, appeal.patronymic].filter(Boolean).join(' ');
  const applicantLines = [fullName, appeal.postalAddress, appeal.email, appeal.phone];
  const fields = [
    { label: t('appealForm:fields.topic'), value: topic?.title[language] },
    { label: t('appealForm:fields.linkOrLocation'), value: appeal.linkOrLocation },
    { label: t('appealForm:fields.companyName'), value: appeal.companyName },
    { label: t('appealForm:fields.taxId'), value: appeal.taxId },
    { label: t('content.inspectionRegistryNo'), value: appeal.inspectionRegistryNo },
    { label: t('content.applicant'), value: applicantLines.filter(Boolean).join('\n') },
  ];

  return (
    <Card>
      <AppText variant="label" color="accent">
        {t(`appeals:types.${appeal.type}.title`)}
      </AppText>
      <ExpandableText text={appeal.text} />
      {appeal.attachments.map((attachment) => (
        <RemoteAttachmentRow key={attachment.id} attachment={attachment} />
      ))}
      <Divider />
      {fields.map(({ label, value }) =>
        value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
    </Card>
  );
}
