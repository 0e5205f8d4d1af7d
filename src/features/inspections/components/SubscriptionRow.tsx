import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Subscription } from '@/src/api/generated/sdk';
import { Card, Column, IconButton, ListRow, Row } from '@/src/components/ui';

import { useSubscriptionChange } from '../hooks/useSubscriptionChange';
import { abbreviateLegalForm } from '../rules/legalForm';
import { useStyles } from '../styles/SubscriptionRow.styles';

export function SubscriptionRow({ subscription }: { subscription: Subscription }): ReactElement {
  const { t } = useTranslation('inspections');
  const styles = useStyles();
  const navigation = useNavigation();
  const { deletion } = useSubscriptionChange();
  const { taxId, subjectName } = subscription;
  const taxIdLabel = t('taxIdValue', { taxId });

  return (
    <Card isEdgeToEdge>
      <Row gap="xxs" style={styles.row}>
        <Column isFlexible>
          <ListRow
            title={subjectName ? abbreviateLegalForm(subjectName) : taxIdLabel}
            description={subjectName ? taxIdLabel : t('subscriptions.unnamed')}
            trailing={null}
            onPress={() => navigation.navigate('InspectionResults', { taxId })}
          />
        </Column>
        <IconButton
          icon="delete-outline"
          label={t('subscriptions.unsubscribeFrom', { taxId })}
          isDisabled={deletion.isPending}
          onPress={() => deletion.mutate(taxId)}
        />
      </Row>
    </Card>
  );
}
