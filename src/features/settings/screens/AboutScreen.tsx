import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/src/components/layout';
import { QueryContent, StaleDataBanner } from '@/src/components/query';
import {
  AppText,
  Card,
  Column,
  DetailRow,
  Divider,
  Logo,
  Row,
  SectionTitle,
  SkeletonCards,
} from '@/src/components/ui';
import { useOperator } from '@/src/features/appeals';
import { useLanguage } from '@/src/hooks/useLanguage';

const LOGO_SIZE = 56;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const language = useLanguage();
  const operatorQuery = useOperator();

  return (
    <ScrollScreen>
      <Card>
        <Row gap="xl">
          <Logo size={LOGO_SIZE} />
          <Column gap="xxs" isFlexible>
            <AppText variant="title">{t('common:appName')}</AppText>
            <AppText variant="caption">
              {t('about.version', { version: Constants.expoConfig?.version })}
            </AppText>
          </Column>
        </Row>
        <AppText>{t('about.summary')}</AppText>
      </Card>
      <SectionTitle title={t('about.privacyNotice')} />
      <StaleDataBanner query={operatorQuery} />
      <QueryContent query={operatorQuery} skeleton={<SkeletonCards count={1} />}>
        {(operator) => (
          <Card>
            <DetailRow label={t('about.operator')} value={operator.name[language]} />
            <Divider />
            <AppText selectable>{operator.privacyNotice[language]}</AppText>
          </Card>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
