import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/src/components/ui';

import { type FieldErrorCode, type FieldName, MIN_TEXT_LENGTH } from '../../rules/appealFormSchema';
import type { AppealValues } from '../../storage/localAppeal';

type TextFieldName = Exclude<FieldName, 'consent'>;

/** These show during typing; any other error waits until the person leaves the field. */
const IMMEDIATE_ERROR_CODES: FieldErrorCode[] = ['tooLong', 'taxIdInvalid'];

interface FormTextFieldProps extends Omit<TextFieldProps, 'label'> {
  name: TextFieldName;
  /** The field that the return key moves to. */
  nextName?: TextFieldName;
}

/** A text field that is bound to the form. An `error` prop replaces the schema's message. */
export function FormTextField({
  name,
  nextName,
  error,
  ...textFieldProps
}: FormTextFieldProps): ReactElement {
  const { t } = useTranslation('appealForm');
  const { setFocus } = useFormContext<AppealValues>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<AppealValues, TextFieldName>({ name });

  function getSchemaError(): string | undefined {
    const code = fieldState.error?.message as FieldErrorCode | undefined;
    if (!code) {
      return undefined;
    }
    const isStillTyping = fieldState.isDirty && !IMMEDIATE_ERROR_CODES.includes(code);
    const isVisible = fieldState.isTouched || (value !== '' && !isStillTyping);
    return isVisible ? t(`errors.${code}`, { minLength: MIN_TEXT_LENGTH }) : undefined;
  }

  return (
    <TextField
      ref={ref}
      label={t(`fields.${name}`)}
      value={value}
      error={error ?? getSchemaError()}
      onChangeText={onChange}
      onBlur={onBlur}
      {...(nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextName),
      })}
      {...textFieldProps}
    />
  );
}
