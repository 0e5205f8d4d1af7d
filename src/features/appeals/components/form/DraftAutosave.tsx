import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { useDraftAutosave } from '../../hooks/useDraftAutosave';
import type { AppealValues, DraftContent } from '../../storage/localAppeal';
import { SaveFailureNotice } from './SaveFailureNotice';

export function DraftAutosave({ draft }: { draft: DraftContent }): ReactElement {
  const { hasSaveFailed, saveValues } = useDraftAutosave(draft, useFormContext<AppealValues>());
  return <SaveFailureNotice hasSaveFailed={hasSaveFailed} onRetry={saveValues} />;
}
