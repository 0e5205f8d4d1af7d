import { useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';

import { useAccountId } from '@/src/hooks/useAccountId';

import type { AppealValues } from '../storage/localAppeal';
import { listLocalAppeals } from '../storage/localAppealStore';
import { useAppealList } from './useAppealList';

const APPLICANT_FIELD_NAMES = [
  'surname',
  'givenName',
  'patronymic',
  'phone',
  'postalAddress',
] as const;

/**
 * Copies the name, phone and address from the last appeal, unless one of them is filled in. The
 * form does not wait for the list of appeals, so this can happen after it has opened.
 */
export function useApplicantAutofill(): void {
  const accountId = useAccountId();
  const { getValues, setValue } = useFormContext<AppealValues>();
  const [lastFiledAppeal] = useAppealList().appeals;
  const hasFilledRef = useRef(false);

  useEffect(() => {
    async function fillApplicant(): Promise<void> {
      const localAppeals = await listLocalAppeals(accountId).catch(() => []);
      const lastOutboxEntry = localAppeals.find(({ status }) => status === 'sending');
      const applicant = lastOutboxEntry?.values ?? lastFiledAppeal;
      if (!applicant || hasFilledRef.current || getValues(APPLICANT_FIELD_NAMES).some(Boolean)) {
        return;
      }

      hasFilledRef.current = true;
      for (const name of APPLICANT_FIELD_NAMES) {
        setValue(name, applicant[name] ?? '', { shouldValidate: true });
      }
    }
    void fillApplicant();
  }, [accountId, getValues, lastFiledAppeal, setValue]);
}
