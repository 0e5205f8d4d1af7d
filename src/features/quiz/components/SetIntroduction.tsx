import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuizSet } from '@/src/api/generated/sdk';
import { AppText, Button, Column, ListRow, RowGroup } from '@/src/components/ui';

const RULES = [
  { name: 'time', icon: 'timer' },
  { name: 'points', icon: 'bolt' },
  { name: 'bestResult', icon: 'emoji-events' },
] as const;

interface SetIntroductionProps {
  set: QuizSet;
  onStart: () => void;
}

export function SetIntroduction({ set, onStart }: SetIntroductionProps): ReactElement {
  const { t } = useTranslation('quiz');

  return (
    <>
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {set.title}
        </AppText>
        {set.description ? <AppText>{set.description}</AppText> : null}
      </Column>
      <RowGroup title={t('rules.title')}>
        {RULES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`rules.${name}.title`)}
            description={t(`rules.${name}.description`)}
          />
        ))}
      </RowGroup>
      <Button icon="play-arrow" label={t('play.start')} onPress={onStart} />
    </>
  );
}
