import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText, Icon } from '@/src/components/ui';

import { useFavoriteActions } from '../hooks/useFavoriteActions';
import type { Favorite } from '../storage/favoriteFiles';
import { useStyles } from '../styles/FavoriteRow.styles';
import { ContentRow } from './ContentRow';

const REMOVE_DISTANCE = 110;

/** A swipe to the left removes the row, as its star does. */
export function FavoriteRow({ favorite }: { favorite: Favorite }): ReactElement {
  const { t } = useTranslation('favorites');
  const styles = useStyles();
  const { removeFavorite } = useFavoriteActions();
  const [isSwiping, setIsSwiping] = useState(false);

  return (
    <Swipeable
      rightThreshold={REMOVE_DISTANCE}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={() => removeFavorite(favorite)}
      renderRightActions={() => (
        <View aria-hidden style={styles.removeAction}>
          <Icon name="delete-outline" color="danger" />
          <AppText variant="label" color="danger">
            {t('swipeAction')}
          </AppText>
        </View>
      )}
    >
      <ContentRow item={favorite.item} fetchedAtMs={favorite.fetchedAtMs} isDisabled={isSwiping} />
    </Swipeable>
  );
}
