import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl, TEST_USER, typeText } from '@/testing';
import { openAppealForm, openDraft } from '@/testing/appeals/openAppealForm';
import { installAppealsApi } from '@/testing/appeals/renderAppealScreens';
import { createTestAppeal, createTestValues, TEST_OFFICE } from '@/testing/appeals/testAppeals';

import { submitDraft } from '../storage/transitions';

beforeEach(() => installAppealsApi());

describe('fields', () => {
  test('names what is missing beside the disabled Submit button', async () => {
    await openDraft({ surname: '', consent: false });

    expect(screen.getByText('Surname, Consent')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  test('shows a phone error only after the field loses focus', async () => {
    await openAppealForm();
    await typeText('Phone', '+7900');
    expect(screen.queryByText(/Enter \+7 and 10 digits/)).toBeNull();

    fireEvent(screen.getByLabelText('Phone'), 'blur');

    expect(await screen.findByText(/Enter \+7 and 10 digits/)).toBeOnTheScreen();
  });

  test('shows the errors of a resumed draft at once', async () => {
    await openDraft({ email: 'ivan@example' });

    expect(await screen.findByText(/Enter one address/)).toBeOnTheScreen();
  });

  test('keeps 4,500 pasted characters and says how many to remove', async () => {
    await openAppealForm();

    await typeText('Appeal text', 'я'.repeat(4500));

    expect(screen.getByLabelText('Appeal text')).toHaveDisplayValue('я'.repeat(4500));
    expect(screen.getByText(/Remove 500 characters/)).toBeOnTheScreen();
  });

  test('hints at a wrong check digit in the tax ID', async () => {
    await openAppealForm({ type: 'entrepreneur' });

    await typeText('Tax ID', '0200 000 001');

    expect(screen.getByText(/may have a typo/)).toBeOnTheScreen();
  });

  test("lists only prosecutors' offices on the direct line", async () => {
    await openAppealForm({ type: 'entrepreneur' });

    await pressButton(/^Recipient/);
    await pressControl('radio', TEST_OFFICE.region);

    expect(screen.getByRole('radio')).toHaveAccessibleName(new RegExp(TEST_OFFICE.name));
  });

  test('an extremism report has a link field and an anonymity note instead of the recipient', async () => {
    await openAppealForm({ type: 'extremism' });

    expect(screen.queryByRole('button', { name: /^Recipient/ })).toBeNull();
    expect(screen.getByLabelText('Link or location')).toBeOnTheScreen();
    expect(screen.getByText('This report is not anonymous')).toBeOnTheScreen();
  });

  test('an escalation can be filed without its link to the original', async () => {
    const { requests } = installAppealsApi();
    await openDraft({ escalatesAppealId: 'original-id' });

    await pressButton('File as a separate appeal');
    await pressButton('Submit');
    await screen.findByText('Appeal submitted');

    const request = requests.find(({ route }) => route === 'POST /appeals');
    expect(request?.body).not.toHaveProperty('escalatesAppealId');
  });

  test('opens the consent text', async () => {
    await openAppealForm();

    await pressButton('Read the consent text');

    expect(await screen.findByText('Terms of consent')).toBeOnTheScreen();
  });
});

describe('autofill', () => {
  test('sends the prefill, the last applicant, the account e-mail and the consent version', async () => {
    const applicant = { surname: 'Ким', givenName: 'Анна', postalAddress: 'г. Кедровск' };
    const { requests } = installAppealsApi([
      createTestAppeal({ ...applicant, email: 'old@example.org' }),
    ]);
    const prefill = {
      recipientOfficeId: TEST_OFFICE.id,
      text: 'Проверка проведена без согласования с прокуратурой.',
      companyName: 'ООО «Ромашка»',
      taxId: '0200000008',
      inspectionRegistryNo: '02270000000000000001',
      escalatesAppealId: 'original-id',
    };
    await openAppealForm({ type: 'entrepreneur', prefill });

    await act(async () => fireEvent.press(screen.getByRole('checkbox')));
    await pressButton('Submit');
    await screen.findByText('Appeal submitted');

    expect(requests.find(({ route }) => route === 'POST /appeals')?.body).toEqual({
      ...prefill,
      ...applicant,
      id: expect.any(String),
      type: 'entrepreneur',
      topic: 'other',
      email: TEST_USER.email,
      attachmentIds: [],
      consent: true,
      consentVersion: 7,
    });
  });

  test('takes the applicant from an appeal that is still in the outbox', async () => {
    delete installAppealsApi().handlers['POST /appeals'];
    await submitDraft(TEST_USER.id, {
      id: 'id',
      type: 'general',
      values: createTestValues({ surname: 'Ким' }),
    });

    await openAppealForm();

    expect(await screen.findByDisplayValue('Ким')).toBeOnTheScreen();
  });

  test('does not replace a name that was typed', async () => {
    installAppealsApi([createTestAppeal({ surname: 'Ким' })]);

    await openDraft({ surname: 'Сидорова' });

    expect(screen.getByLabelText('Surname')).toHaveDisplayValue('Сидорова');
  });
});
