import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useAccountId } from '@/src/hooks/useAccountId';
import type { ScreenProps } from '@/src/types/routes';

import type { AppealValues, DraftContent } from '../storage/localAppeal';
import { saveDraft } from '../storage/transitions';

interface DraftAutosave {
  hasSaveFailed: boolean;
  saveValues: () => void;
}

/** Saves on every edit, with no delay, so that a crash loses nothing. An unedited form is not saved. */
export function useDraftAutosave(
  { id, type }: DraftContent,
  { getValues, subscribe }: UseFormReturn<AppealValues>,
): DraftAutosave {
  const accountId = useAccountId();
  const navigation = useNavigation<ScreenProps<'AppealForm'>['navigation']>();
  const [isStored, setIsStored] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function saveValues(): void {
    saveDraft(accountId, { id, type, values: getValues() }).then(
      () => {
        setIsStored(true);
        setHasSaveFailed(false);
      },
      () => setHasSaveFailed(true),
    );
  }
  const onEdit = useEffectEvent(saveValues);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // A value that the app fills in with `setValue` arrives with no event type.
        callback: (event) => event.type === 'change' && onEdit(),
      }),
    [subscribe],
  );

  // The route is reopened after an expired session or a crash, and must then resume this draft.
  useEffect(() => {
    if (isStored) {
      navigation.setParams({ draftId: id });
    }
  }, [id, isStored, navigation]);

  return { hasSaveFailed, saveValues };
}
