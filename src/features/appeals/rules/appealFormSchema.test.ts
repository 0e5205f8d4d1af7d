import fc from 'fast-check';

import { zAppealRequest, zAppealType } from '@/src/api/generated/schemas/zod.gen';
import { createTestValues, TEST_OFFICE } from '@/testing/appeals/testAppeals';

import {
  APPEAL_FORM_SCHEMAS,
  type FieldName,
  listInvalidFields,
  MAX_ATTACHMENT_COUNT,
} from './appealFormSchema';
import { buildAppealRequest } from './appealRequest';
import { createInitialValues } from './initialValues';

const COMPANY = { companyName: 'ООО «Ромашка»', taxId: '0200000001' };

/** Returns the value that would be sent, or the field's error code. */
function parseField(name: FieldName, typedValue: string) {
  const values = createTestValues({ ...COMPANY, [name]: typedValue });
  const { data, error } = APPEAL_FORM_SCHEMAS.entrepreneur.safeParse(values);
  return data ? { value: data[name] } : { errorCode: error.issues[0]?.message };
}

describe('e-mail', () => {
  test.each([
    [' Ivan.Petrov@Example.org ', 'ivan.petrov@example.org'],
    ['ivan@пример.рф', 'ivan@пример.рф'],
    ['ivan@xn--e1afmkfd.xn--p1ai', 'ivan@xn--e1afmkfd.xn--p1ai'],
    ['ivan+appeals@example.org', 'ivan+appeals@example.org'],
  ])('accepts "%s"', (typedValue, value) => {
    expect(parseField('email', typedValue)).toEqual({ value });
  });

  test.each(['ivan@example', 'a@example.org, b@example.org', 'Ivan <ivan@example.org>'])(
    'refuses "%s"',
    (typedValue) => {
      expect(parseField('email', typedValue)).toEqual({ errorCode: 'emailInvalid' });
    },
  );
});

describe('phone', () => {
  test.each([
    '8 (900) 000-12-34',
    '+7 900 000 12 34',
    '79000001234',
    '9000001234',
    '\u202a+7 900 000\u201112\u201134\u202c',
  ])('normalizes "%s"', (typedValue) => {
    expect(parseField('phone', typedValue)).toEqual({ value: '+79000001234' });
  });

  test.each(['+7900000123', '+375 29 000 12 34', '8 900 000-12-3', '7900000123'])(
    'refuses "%s"',
    (typedValue) => {
      expect(parseField('phone', typedValue)).toEqual({ errorCode: 'phoneInvalid' });
    },
  );

  test('may be blank', () => {
    expect(parseField('phone', ' ')).toEqual({ value: '' });
  });

  test('gives the same number for any prefix and punctuation', () => {
    const separators = fc.array(fc.constantFrom('', ' ', '-', '(', ')', '\u00a0'), {
      minLength: 10,
    });
    fc.assert(
      fc.property(
        fc.stringMatching(/^[349]\d{9}$/),
        fc.constantFrom('', '7', '8', '+7'),
        separators,
        (digits, prefix, marks) => {
          const typedValue =
            prefix + [...digits].map((digit, index) => marks[index] + digit).join('');
          expect(parseField('phone', typedValue)).toEqual({ value: `+7${digits}` });
        },
      ),
      { seed: 1 },
    );
  });
});

describe('tax ID', () => {
  test.each(['0200 000 001', 'ИНН 0200000001'])('normalizes "%s"', (typedValue) => {
    expect(parseField('taxId', typedValue)).toEqual({ value: '0200000001' });
  });

  test.each([9, 11])('refuses %i digits', (digitCount) => {
    expect(parseField('taxId', '1'.repeat(digitCount))).toEqual({ errorCode: 'taxIdInvalid' });
  });

  test.each(['1111111111', '111111111111'])('accepts %s, whose check digit is wrong', (value) => {
    expect(parseField('taxId', value)).toEqual({ value });
  });
});

describe('surname', () => {
  test.each(['Римская-Корсакова', 'Д’Анджело', 'Ким', 'О', 'Гусейн оглы'])(
    'keeps "%s" as typed',
    (value) => {
      expect(parseField('surname', value)).toEqual({ value });
    },
  );

  test('refuses spaces alone', () => {
    expect(parseField('surname', '  ')).toEqual({ errorCode: 'required' });
  });

  test('refuses 101 letters', () => {
    expect(parseField('surname', 'я'.repeat(101))).toEqual({ errorCode: 'tooLong' });
  });
});

describe('text', () => {
  test.each([
    ['30 spaces', 'tooShort', ' '.repeat(30)],
    ['29 letters between spaces', 'tooShort', ` ${'я'.repeat(29)} `],
    ['15 emoji', 'tooShort', '🙂'.repeat(15)],
    ['4,001 letters', 'tooLong', 'я'.repeat(4001)],
  ])('refuses %s as %s', (_name, errorCode, typedValue) => {
    expect(parseField('text', typedValue)).toEqual({ errorCode });
  });

  test.each([
    ['30 letters', 'я'.repeat(30)],
    ['4,000 Cyrillic letters', 'я'.repeat(4000)],
    ['3,999 letters and one emoji', `${'я'.repeat(3999)}🙂`],
    ['markup and a leading =', '=<b>срочно</b> & "важно", прошу проверить'],
  ])('keeps %s as typed', (_name, value) => {
    expect(parseField('text', value)).toEqual({ value });
  });

  test('removes a NUL character', () => {
    expect(parseField('text', `я\u0000${'я'.repeat(29)}`)).toEqual({ value: 'я'.repeat(30) });
  });
});

test.each([
  ['general', ['recipientOfficeId', 'topic', 'text']],
  ['minors', ['recipientOfficeId', 'text']],
  ['extremism', ['text']],
  ['entrepreneur', ['recipientOfficeId', 'text', 'companyName', 'taxId']],
] as const)('listInvalidFields lists what a new %s appeal needs', (type, typeFields) => {
  expect(listInvalidFields(type, createInitialValues(type, 'ivan@example.org'))).toEqual([
    ...typeFields,
    'surname',
    'givenName',
    'postalAddress',
    'consent',
  ]);
});

test('MAX_ATTACHMENT_COUNT is the limit in the contract', () => {
  expect(MAX_ATTACHMENT_COUNT).toBe(5);
});

test('any values that the form accepts give a request that the contract accepts', () => {
  const line = fc.string({ unit: 'binary', maxLength: 105, size: 'max' });
  const typedFields = fc.record({
    surname: line,
    patronymic: line,
    companyName: line,
    linkOrLocation: line,
    text: line,
  });
  fc.assert(
    fc.property(fc.constantFrom(...zAppealType.options), typedFields, (type, fields) => {
      const { data: values } = APPEAL_FORM_SCHEMAS[type].safeParse(
        createTestValues({ ...COMPANY, ...fields }),
      );
      fc.pre(values !== undefined);
      const request = buildAppealRequest({ id: TEST_OFFICE.id, type, values });
      expect(zAppealRequest.strict().safeParse(request).error).toBeUndefined();
    }),
    { seed: 1 },
  );
});
