import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useEffect } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from './styles/ModalLayer.styles';

export interface ModalProps {
  isVisible: boolean;
  title: string;
  /** Also called by Android's back button, VoiceOver's escape gesture and a tap on the overlay. */
  onClose: () => void;
}

interface ModalLayerProps extends ModalProps {
  position: 'center' | 'bottom';
  children: ReactNode;
}

/** The overlay under a dialog or sheet. It keeps its content clear of the keyboard. */
export function ModalLayer({
  isVisible,
  title,
  onClose,
  position,
  children,
}: ModalLayerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // A sheet extends under the home bar, and pads its own content.
  const marginBottom = position === 'center' ? insets.bottom : 0;
  const navigation = use(NavigationContext);

  // A native modal would stay above a screen that a notification or a link opens.
  useEffect(
    () => (isVisible ? navigation?.addListener('blur', () => onClose()) : undefined),
    [isVisible, navigation, onClose],
  );

  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
        style={[StyleSheet.absoluteFill, styles.overlay]}
      />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.frame, styles[position], { marginTop: insets.top, marginBottom }]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
