import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, SectionTitle } from '@/src/components/ui';
import { useSections } from '@/src/hooks/useSections';

import { useTabEditor } from '../hooks/useTabEditor';
import { useStyles } from '../styles/TabEditor.styles';
import { SectionRow } from './SectionRow';

/** The rows that cannot be dragged: More, and the sections that it lists. */
export function TabEditorFooter(): ReactElement {
  const { t } = useTranslation(['settings', 'navigation']);
  const styles = useStyles();
  const { otherSections } = useSections();
  const { addTab } = useTabEditor();

  return (
    <>
      <SectionRow icon="more-horiz" title={t('navigation:sections.More.tab')}>
        <View accessible role="img" aria-label={t('tabs.alwaysLast')} style={styles.iconSlot}>
          <Icon name="lock-outline" />
        </View>
      </SectionRow>
      <View style={styles.otherSections}>
        <SectionTitle title={t('tabs.inMore')} />
        {otherSections.map(({ name, icon }) => {
          const title = t(`navigation:sections.${name}.tab`);
          return (
            <SectionRow key={name} icon={icon} title={title}>
              <IconButton
                icon="add-circle-outline"
                color="accent"
                label={t('tabs.add', { title })}
                onPress={() => addTab(name)}
              />
            </SectionRow>
          );
        })}
      </View>
    </>
  );
}
