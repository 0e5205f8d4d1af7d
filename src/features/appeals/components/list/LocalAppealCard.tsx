import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Card, Column, Excerpt, IconText, Row } from '@/src/components/ui';
import { useFormatters } from '@/src/hooks/useFormatters';

import type { LocalAppeal } from '../../storage/localAppeal';
import { RefusalDetails } from '../RefusalDetails';
import { SendingStatus } from '../SendingStatus';
import { StatusChip } from '../StatusChip';
import { DeleteAppealButton } from './DeleteAppealButton';

/** A draft or an outbox entry. A sending one cannot be deleted: the server may already hold it. */
export function LocalAppealCard({ appeal }: { appeal: LocalAppeal }): ReactElement {
  const { t } = useTranslation('appeals');
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { text, attachments } = appeal.values;

  function openDraft(draftId: string): void {
    navigation.navigate('AppealForm', { type: appeal.type, draftId });
  }

  return (
    <Card>
      <Row isSpread isWrapping>
        <AppText variant="caption">{formatDateTime(appeal.updatedAtMs)}</AppText>
        <StatusChip status={appeal.status} />
      </Row>
      <Row gap="xs">
        <Column gap="xs" isFlexible>
          <AppText variant="subheading">{t(`types.${appeal.type}.title`)}</AppText>
          <Excerpt text={text} />
          {attachments.length > 0 && (
            <IconText
              icon="attach-file"
              text={t('list.fileCount', { count: attachments.length })}
            />
          )}
        </Column>
        {appeal.status !== 'sending' && <DeleteAppealButton appeal={appeal} />}
      </Row>
      {appeal.status === 'draft' && (
        <Button
          variant="secondary"
          isCompact
          label={t('list.resumeDraft')}
          onPress={() => openDraft(appeal.id)}
        />
      )}
      {appeal.status === 'sending' && <SendingStatus appeal={appeal} />}
      {appeal.status === 'refused' && <RefusalDetails appeal={appeal} onDraftCreated={openDraft} />}
    </Card>
  );
}
