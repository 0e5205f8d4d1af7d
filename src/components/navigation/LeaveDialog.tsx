import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Dialog } from '../ui';

interface LeaveDialogProps {
  title: string;
  message: string;
  leaveLabel: string;
}

/** While mounted, asks before its screen is closed. The screen may still replace itself. */
export function LeaveDialog({ title, message, leaveLabel }: LeaveDialogProps): ReactElement {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'REPLACE') {
      navigation.dispatch(action);
    } else {
      setLeaveAction(action);
    }
  });

  return (
    <Dialog
      isVisible={leaveAction !== null}
      icon="warning-amber"
      title={title}
      message={message}
      tone="danger"
      action={{ label: leaveLabel, onPress: () => leaveAction && navigation.dispatch(leaveAction) }}
      onClose={() => setLeaveAction(null)}
    />
  );
}
