import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Tone } from '@/src/constants/theme';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';

import { AppText } from './AppText';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ModalLayer, type ModalProps } from './ModalLayer';
import { Column } from './Stack';
import { useStyles } from './styles/Dialog.styles';

interface DialogProps extends ModalProps {
  message?: string;
  icon?: IconName;
  /** `danger` also makes the action's button red. */
  tone?: Tone;
  /** Without an action the dialog only informs. The action does not close the dialog. */
  action?: Action & { isLoading?: boolean; isDisabled?: boolean };
  /** "Cancel" beside an action, and "Close" otherwise. */
  closeLabel?: string;
  children?: ReactNode;
}

export function Dialog({
  message,
  icon,
  tone = 'accent',
  action,
  closeLabel,
  children,
  ...modalProps
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <ModalLayer position="center" {...modalProps}>
      <View style={styles.dialog}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, isTextLarge && styles.narrowPadding]}
        >
          {icon && (
            <View style={styles.icon}>
              <IconCircle icon={icon} tone={tone} size="large" />
            </View>
          )}
          <AppText role="heading" variant="heading" align="center">
            {modalProps.title}
          </AppText>
          {message ? <AppText align="center">{message}</AppText> : null}
          {children}
          <Column gap="xs" style={styles.buttons}>
            {action && <Button variant={tone === 'danger' ? 'danger' : 'primary'} {...action} />}
            <Button
              variant={action ? 'text' : 'secondary'}
              label={closeLabel ?? (action ? t('cancel') : t('close'))}
              onPress={modalProps.onClose}
            />
          </Column>
        </ScrollView>
      </View>
    </ModalLayer>
  );
}
