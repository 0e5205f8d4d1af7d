import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable, AppText, Card, Icon, type IconName, Row } from '@/src/components/ui';
import type { Tone } from '@/src/constants/theme';
import { usePalette } from '@/src/context/PaletteContext';
import { useGuardedNavigate } from '@/src/hooks/useGuardedNavigate';
import type { AppealFilter } from '@/src/types/routes/appeals';

import { useStyles } from '../../styles/SummaryCard.styles';

const TILES: { filter: AppealFilter; icon: IconName; tone: Tone }[] = [
  { filter: 'unsent', icon: 'edit', tone: 'warning' },
  { filter: 'open', icon: 'schedule', tone: 'info' },
  { filter: 'closed', icon: 'task-alt', tone: 'success' },
];

interface SummaryCardProps {
  /** Absent for a guest. Returns undefined while a count is unknown. */
  formatCount?: (filter: AppealFilter) => string | undefined;
}

/** Opens My Appeals, with a tile for each of its filters. */
export function SummaryCard({ formatCount }: SummaryCardProps): ReactElement {
  const { t } = useTranslation('appeals');
  const styles = useStyles();
  const palette = usePalette();
  const navigate = useGuardedNavigate();

  return (
    <Card style={styles.card}>
      <AppPressable
        aria-label={t('list.title')}
        onPress={() => navigate('MyAppeals')}
        style={styles.header}
      >
        <AppText variant="heading">{t('list.title')}</AppText>
        <Icon name="arrow-forward" color="accent" />
      </AppPressable>
      <View style={styles.tiles}>
        {TILES.map(({ filter, icon, tone }) => {
          const label = t(`filters.${filter}`);
          const count = formatCount?.(filter);
          return (
            <AppPressable
              key={filter}
              aria-label={count ? `${label}: ${count}` : label}
              onPress={() => navigate('MyAppeals', { filter })}
              style={[styles.tile, { backgroundColor: palette[`${tone}Tint`] }]}
            >
              <Row gap="sm" style={styles.tileValue}>
                <Icon name={icon} color={tone} />
                {count ? (
                  <AppText variant="title" color={tone}>
                    {count}
                  </AppText>
                ) : null}
              </Row>
              <AppText variant="chip" color="heading" align="center">
                {label}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
    </Card>
  );
}
