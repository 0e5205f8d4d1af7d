import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, TextField } from '@/src/components/ui';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';

import { useDisplayNameChange } from '../hooks/useDisplayNameChange';
import { DISPLAY_NAME_LIMITS, parseDisplayName } from '../rules/displayName';

interface DisplayNameDialogProps {
  initialName: string;
  onClose: () => void;
}

export function DisplayNameDialog({ initialName, onClose }: DisplayNameDialogProps): ReactElement {
  const { t } = useTranslation(['quiz', 'common']);
  const getErrorMessage = useErrorMessage();
  const nameChange = useDisplayNameChange();
  const [text, setText] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
  }

  function saveName(): void {
    const displayName = parseDisplayName(text);
    if (displayName === null) {
      setErrorMessage(t('displayName.invalidLength', DISPLAY_NAME_LIMITS));
      return;
    }
    nameChange.mutate(displayName, {
      onSuccess: onClose,
      onError: (error) => setErrorMessage(getErrorMessage(error)),
    });
  }

  return (
    <Dialog
      isVisible
      title={t('displayName.title')}
      action={{ label: t('common:save'), isLoading: nameChange.isPending, onPress: saveName }}
      onClose={onClose}
    >
      <TextField
        label={t('displayName.label')}
        hint={t('displayName.hint')}
        error={errorMessage}
        autoFocus
        selectTextOnFocus
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={saveName}
      />
    </Dialog>
  );
}
