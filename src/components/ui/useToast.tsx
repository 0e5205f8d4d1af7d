import { AccessibilityInfo, Keyboard, Text, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast from 'react-native-root-toast';

import { sizes, spacing } from '@/src/constants/theme';

import type { Action } from './Button';
import { useStyles } from './styles/Toast.styles';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 8000;
// A negative position is measured from the bottom. This one clears the tab bar.
const BOTTOM_POSITION = -(sizes.tabBar + spacing.page + spacing.xl);

type ShowToast = (message: string, action?: Action) => void;

interface ToastAppearance {
  styles: ReturnType<typeof useStyles>;
  isMotionReduced: boolean;
}

let visibleToast: unknown;

/** Returns a function that shows a short message and hides the previous one. */
export function useToast(): ShowToast {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (message, action) => showToast({ styles, isMotionReduced }, message, action);
}

function showToast(
  { styles, isMotionReduced }: ToastAppearance,
  message: string,
  action?: Action,
): void {
  if (visibleToast) {
    Toast.hide(visibleToast);
  }
  const accessibilityLabel = action ? `${message}. ${action.label}` : message;
  AccessibilityInfo.announceForAccessibility(accessibilityLabel);
  // The library passes no touch to a toast's content, so the whole toast is the action's button.
  visibleToast = Toast.show(
    <View style={styles.content}>
      <Text style={styles.message}>{message}</Text>
      {action && <Text style={styles.action}>{action.label}</Text>}
    </View>,
    {
      duration: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
      // The library does not avoid a keyboard that is already open.
      position: Keyboard.isVisible() ? Toast.positions.TOP : BOTTOM_POSITION,
      animation: !isMotionReduced,
      opacity: 1,
      shadow: false,
      containerStyle: styles.toast,
      accessibilityLabel,
      onPress: action?.onPress,
    },
  );
}
