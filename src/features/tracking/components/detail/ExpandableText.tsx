import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Column } from '@/src/components/ui';

const MAX_UNCOLLAPSED_LENGTH = 1000;
const COLLAPSED_LINE_COUNT = 10;

export function ExpandableText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('tracking');
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = text.length > MAX_UNCOLLAPSED_LENGTH && !isExpanded;

  return (
    <Column gap="xxs">
      {/* Android lets selectable text scroll past `numberOfLines`. */}
      <AppText
        color="heading"
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </AppText>
      {isCollapsed && (
        <Button variant="text" label={t('showFullText')} onPress={() => setIsExpanded(true)} />
      )}
    </Column>
  );
}
