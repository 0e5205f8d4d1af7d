import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { useContentStyle } from '@/src/components/layout';
import { TabBarPreview } from '@/src/components/navigation';
import { AppText, Column, SectionTitle } from '@/src/components/ui';
import { useSections } from '@/src/hooks/useSections';

import { DraggableTabRow } from '../components/DraggableTabRow';
import { TabEditorFooter } from '../components/TabEditorFooter';
import { useTabEditor } from '../hooks/useTabEditor';
import { TAB_COUNT_LIMITS } from '../rules/tabs';
import { useStyles } from '../styles/TabEditor.styles';

const DRAG_THRESHOLD = 5;

export function TabEditorScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const { tabSections } = useSections();
  const { tabCount, moveTab } = useTabEditor();
  // A vertical gesture leaves the horizontal swipe to iOS's back navigation.
  const [panGesture] = useState(() =>
    Gesture.Pan().activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
  );

  return (
    <ReorderableList
      data={tabSections}
      keyExtractor={(section) => section.name}
      renderItem={({ item, index }) => <DraggableTabRow section={item} index={index} />}
      onReorder={({ from, to }) => moveTab(from, to)}
      panGesture={panGesture}
      contentContainerStyle={[contentStyle, styles.content]}
      ListHeaderComponent={
        <Column gap="xl">
          <AppText>{t('tabs.hint', TAB_COUNT_LIMITS)}</AppText>
          <TabBarPreview />
          <SectionTitle title={t('tabs.inBar', { tabCount, max: TAB_COUNT_LIMITS.max })} />
        </Column>
      }
      ListFooterComponent={<TabEditorFooter />}
    />
  );
}
