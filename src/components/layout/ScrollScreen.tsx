import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useStyles } from './styles/Screen.styles';
import { useContentStyle } from './useContentStyle';
import { useRefreshControl, type RefreshProps } from './useRefreshControl';

interface ScrollScreenProps extends ScrollViewProps, RefreshProps {
  ref?: Ref<ScrollView>;
}

export function ScrollScreen({
  onRefresh,
  contentContainerStyle,
  ...scrollProps
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      // A hardware keyboard can scroll a page of plain text only if the page takes focus.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={styles.screen}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      {...scrollProps}
    />
  );
}
