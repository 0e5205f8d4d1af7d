import type { ReactElement } from 'react';

import { sizes, type ColorName } from '@/src/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

/** A small line of metadata in a card, such as a date or an address. */
export function IconText({ icon, text, color = 'secondary' }: IconTextProps): ReactElement {
  return (
    <Row gap="sm" style={{ flexShrink: 1 }}>
      <Icon name={icon} color={color} size={sizes.iconSmall} />
      <AppText variant="caption" color={color}>
        {text}
      </AppText>
    </Row>
  );
}
