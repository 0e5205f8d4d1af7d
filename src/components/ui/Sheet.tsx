import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalLayer, type ModalProps } from './ModalLayer';
import { Row } from './Stack';
import { useStyles } from './styles/Sheet.styles';

interface SheetProps extends ModalProps {
  /** Set when `children` scroll by themselves. They then get no padding and no scroll view. */
  hasOwnList?: boolean;
  /** Keeps the height constant while a search shortens the list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet. iOS presents one modal at a time: do not open another sheet, a dialog or a
 * system picker in the handler that closes this one.
 */
export function Sheet({
  hasOwnList,
  isFullHeight,
  children,
  ...modalProps
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  // Otherwise the field under the sheet keeps its focus, and its keyboard can cover the sheet.
  useEffect(() => {
    if (modalProps.isVisible) {
      Keyboard.dismiss();
    }
  }, [modalProps.isVisible]);

  return (
    <ModalLayer position="bottom" {...modalProps}>
      <View
        style={[styles.sheet, isFullHeight && styles.fullHeight, { paddingBottom: insets.bottom }]}
      >
        <Row isSpread style={styles.header}>
          <AppText role="heading" variant="heading">
            {modalProps.title}
          </AppText>
          <IconButton icon="close" label={t('close')} onPress={modalProps.onClose} />
        </Row>
        {hasOwnList ? (
          children
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
      </View>
    </ModalLayer>
  );
}
