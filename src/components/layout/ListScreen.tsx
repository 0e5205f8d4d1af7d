import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps, Keyboard } from 'react-native';

import { useStyles } from './styles/Screen.styles';
import { useContentStyle } from './useContentStyle';
import { useRefreshControl, type RefreshProps } from './useRefreshControl';

// In screen heights. The default of 21 keeps hundreds of cards mounted.
const WINDOW_SIZE = 7;

interface ListScreenProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'>, RefreshProps {
  ref?: Ref<FlatList<Item>>;
}

/** A virtualised page. Pass `ListHeaderComponent` as an element, so a field in it keeps focus. */
export function ListScreen<Item>({
  onRefresh,
  contentContainerStyle,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      // The keyboard would cover the last rows, and iOS's number pad has no key that closes it.
      onScrollBeginDrag={() => Keyboard.dismiss()}
      windowSize={WINDOW_SIZE}
      refreshControl={refreshControl}
      style={styles.screen}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      {...listProps}
    />
  );
}
