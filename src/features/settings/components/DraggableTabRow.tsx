import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { AppPressable, Icon, IconButton } from '@/src/components/ui';
import type { SectionDefinition } from '@/src/types/sections';

import { useTabEditor } from '../hooks/useTabEditor';
import { useStyles } from '../styles/TabEditor.styles';
import { SectionRow } from './SectionRow';

// `onPressIn` can arrive after a quick tap has ended, and the list would then stay in its drag state.
const DRAG_DELAY_MS = 100;

interface DraggableTabRowProps {
  section: SectionDefinition;
  index: number;
}

export function DraggableTabRow({ section, index }: DraggableTabRowProps): ReactElement {
  const { t } = useTranslation(['settings', 'navigation']);
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const { moveTab, removeTab } = useTabEditor();
  const title = t(`navigation:sections.${section.name}.tab`);

  return (
    <SectionRow icon={section.icon} title={title}>
      <IconButton
        icon="remove-circle-outline"
        color="danger"
        label={t('tabs.remove', { title })}
        onPress={() => removeTab(section.name)}
      />
      <IconButton
        icon="arrow-upward"
        label={t('tabs.moveUp', { title })}
        isDisabled={index === 0}
        onPress={() => moveTab(index, index - 1)}
      />
      <AppPressable
        aria-label={t('tabs.drag', { title })}
        accessibilityActions={[
          { name: 'moveUp', label: t('tabs.moveUp', { title }) },
          { name: 'moveDown', label: t('tabs.moveDown', { title }) },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          moveTab(index, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
        }
        onLongPress={startDrag}
        delayLongPress={DRAG_DELAY_MS}
        style={styles.iconSlot}
      >
        <Icon name="drag-handle" />
      </AppPressable>
    </SectionRow>
  );
}
