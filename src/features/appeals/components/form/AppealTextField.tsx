import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countCodePoints, normalizeMultilineText } from '@/src/utils/text';

import { MAX_TEXT_LENGTH, MIN_TEXT_LENGTH } from '../../rules/appealFormSchema';
import type { AppealValues } from '../../storage/localAppeal';
import { FormTextField } from './FormTextField';

/** Has no `maxLength`, which would silently truncate a long pasted text. */
export function AppealTextField(): ReactElement {
  const { t } = useTranslation('appealForm');
  const text = useWatch<AppealValues, 'text'>({ name: 'text' });
  const length = countCodePoints(normalizeMultilineText(text));
  const excessLength = length - MAX_TEXT_LENGTH;

  return (
    <FormTextField
      name="text"
      multiline
      minLineCount={6}
      placeholder={t('text.placeholder')}
      counter={t('text.counter', { length, maxLength: MAX_TEXT_LENGTH })}
      hint={t('text.hint', { minLength: MIN_TEXT_LENGTH })}
      error={excessLength > 0 ? t('text.excess', { count: excessLength }) : undefined}
    />
  );
}
