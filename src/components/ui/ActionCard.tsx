import type { ReactElement } from 'react';

import type { Tone } from '@/src/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Chevron } from './Chevron';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column, Row } from './Stack';

interface ActionCardProps {
  icon: IconName;
  title: string;
  description?: string;
  maxDescriptionLines?: number;
  badge?: string;
  tone?: Tone;
  onPress: () => void;
}

/** A card that opens a service, a section or a category. */
export function ActionCard({
  icon,
  title,
  description,
  maxDescriptionLines,
  badge,
  tone = 'accent',
  onPress,
}: ActionCardProps): ReactElement {
  return (
    <Card
      aria-label={badge ? `${title}, ${badge}` : title}
      accessibilityHint={description}
      onPress={onPress}
    >
      <Row gap="xl">
        <IconCircle icon={icon} tone={tone} />
        <Column gap="xs" isFlexible>
          <AppText variant="subheading">{title}</AppText>
          {description ? (
            <AppText variant="caption" numberOfLines={maxDescriptionLines}>
              {description}
            </AppText>
          ) : null}
          {badge ? <Chip label={badge} tone={tone} /> : null}
        </Column>
        <Chevron />
      </Row>
    </Card>
  );
}
