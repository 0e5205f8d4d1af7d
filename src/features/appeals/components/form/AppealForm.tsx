import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { FormScreen } from '@/src/components/layout';

import { APPEAL_FORM_SCHEMAS } from '../../rules/appealFormSchema';
import type { DraftContent } from '../../storage/localAppeal';
import { ApplicantSection } from './ApplicantSection';
import { CompanySection } from './CompanySection';
import { DraftAutosave } from './DraftAutosave';
import { FormNotes } from './FormNotes';
import { MessageSection } from './MessageSection';
import { SubmitSection } from './SubmitSection';

/** Subscribes to no value: each field watches its own, so a keystroke renders that field alone. */
export function AppealForm({ draft }: { draft: DraftContent }): ReactElement {
  const form = useForm({
    defaultValues: draft.values,
    resolver: zodResolver(APPEAL_FORM_SCHEMAS[draft.type]),
    mode: 'all',
  });
  const { trigger: validateForm } = form;

  // A resumed draft may hold invalid values.
  useEffect(() => void validateForm(), [validateForm]);

  return (
    <FormProvider {...form}>
      <DraftAutosave draft={draft} />
      <FormScreen>
        <FormNotes draft={draft} />
        <MessageSection draft={draft} />
        {draft.type === 'entrepreneur' && <CompanySection />}
        <ApplicantSection />
        <SubmitSection draft={draft} />
      </FormScreen>
    </FormProvider>
  );
}
