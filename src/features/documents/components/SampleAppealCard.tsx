import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Card, Column } from '@/src/components/ui';
import { useGuardedNavigate } from '@/src/hooks/useGuardedNavigate';
import { normalizeSingleLineText } from '@/src/utils/text';

import { useStyles } from '../styles/SampleAppealCard.styles';

export function SampleAppealCard({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const navigate = useGuardedNavigate();

  return (
    <Card>
      <Column gap="xs">
        <AppText role="heading" variant="subheading">
          {t('sample.title')}
        </AppText>
        <AppText variant="caption">{t('sample.hint')}</AppText>
      </Column>
      <View style={styles.excerpt}>
        <AppText numberOfLines={5}>{normalizeSingleLineText(text)}</AppText>
      </View>
      <Button
        icon="edit"
        label={t('sample.start')}
        onPress={() => navigate('AppealForm', { type: 'general', prefill: { text } })}
      />
    </Card>
  );
}
