import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/src/components/ui';

import { type BookingValues, getExcessLength, type TextFieldName } from '../../rules/bookingSchema';

interface BookingTextFieldProps extends Omit<TextFieldProps, 'label'> {
  name: TextFieldName;
}

/** Has no `maxLength`, which would silently truncate a long pasted text. */
export function BookingTextField({ name, ...textFieldProps }: BookingTextFieldProps): ReactElement {
  const { t } = useTranslation('appointments');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid: isInvalid, isTouched },
  } = useController<BookingValues>({ name });

  function getError(): string | undefined {
    const excessLength = getExcessLength(name, value);
    if (excessLength > 0) {
      return t('form.excess', { count: excessLength });
    }
    return isTouched ? t('form.required') : undefined;
  }

  return (
    <TextField
      ref={ref}
      label={t(`fields.${name}`)}
      value={value}
      error={isInvalid ? getError() : undefined}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
