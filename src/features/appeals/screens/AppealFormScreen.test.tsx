import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl, TEST_USER, typeText } from '@/testing';
import { installAppealsApi, renderAppealScreens } from '@/testing/appeals/renderAppealScreens';
import { createTestAppeal, createTestValues, TEST_OFFICE } from '@/testing/appeals/testAppeals';

import type { AppealValues } from '../storage/localAppeal';
import { listLocalAppeals } from '../storage/localAppealStore';
import { saveDraft, submitDraft } from '../storage/transitions';

async function openForm(params: object = { type: 'general' }) {
  const context = await renderAppealScreens('Appeals');
  await waitFor(() => expect(context.queryClient.isFetching()).toBe(0));
  await act(async () => context.navigation.navigate('AppealForm', { type: 'general', ...params }));
  await screen.findByLabelText('Appeal text');
  return context;
}

async function openDraft(values: Partial<AppealValues>) {
  await saveDraft(TEST_USER.id, {
    id: 'draft-id',
    type: 'general',
    values: createTestValues(values),
  });
  return openForm({ draftId: 'draft-id' });
}

function failNextWrite() {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
}

beforeEach(() => installAppealsApi());

describe('fields', () => {
  test('names what is missing beside the disabled Submit button', async () => {
    await openDraft({ surname: '', consent: false });

    expect(screen.getByText('Surname, Consent')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  test('shows a phone error only after the field loses focus', async () => {
    await openForm();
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
    await openForm();

    await typeText('Appeal text', 'я'.repeat(4500));

    expect(screen.getByLabelText('Appeal text')).toHaveDisplayValue('я'.repeat(4500));
    expect(screen.getByText(/Remove 500 characters/)).toBeOnTheScreen();
  });

  test('hints at a wrong check digit in the tax ID', async () => {
    await openForm({ type: 'entrepreneur' });

    await typeText('Tax ID', '0200 000 001');

    expect(screen.getByText(/may have a typo/)).toBeOnTheScreen();
  });

  test("lists only prosecutors' offices on the direct line", async () => {
    await openForm({ type: 'entrepreneur' });

    await pressButton(/^Recipient/);
    await pressControl('radio', TEST_OFFICE.region);

    expect(screen.getByRole('radio')).toHaveAccessibleName(new RegExp(TEST_OFFICE.name));
  });

  test('an extremism report has a link field and an anonymity note instead of the recipient', async () => {
    await openForm({ type: 'extremism' });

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
    await openForm();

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
    await openForm({ type: 'entrepreneur', prefill });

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

    await openForm();

    expect(await screen.findByDisplayValue('Ким')).toBeOnTheScreen();
  });

  test('does not replace a name that was typed', async () => {
    installAppealsApi([createTestAppeal({ surname: 'Ким' })]);

    await openDraft({ surname: 'Сидорова' });

    expect(screen.getByLabelText('Surname')).toHaveDisplayValue('Сидорова');
  });
});

describe('autosave', () => {
  test('saves an edit at once', async () => {
    await openForm();

    await typeText('Appeal text', 'Прошу');

    expect(await listLocalAppeals(TEST_USER.id)).toMatchObject([{ values: { text: 'Прошу' } }]);
  });

  test('saves no draft for a form that was only opened', async () => {
    installAppealsApi([createTestAppeal({ surname: 'Ким' })]);

    await openForm();
    await screen.findByDisplayValue('Ким');

    expect(await listLocalAppeals(TEST_USER.id)).toEqual([]);
  });

  test('shows a failed save until a retry succeeds', async () => {
    await openForm();
    failNextWrite();
    await typeText('Appeal text', 'Прошу');
    expect(await screen.findByText('The draft is not saved')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(screen.queryByText('The draft is not saved')).toBeNull();
  });

  test('asks before leaving with an unsaved edit', async () => {
    await openForm();
    failNextWrite();
    await typeText('Appeal text', 'Прошу');

    await pressButton('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('stays on the form when Submit cannot store the appeal', async () => {
    await openDraft({});
    failNextWrite();

    await pressButton('Submit');

    expect(await screen.findByText(/could not be saved for sending/)).toBeOnTheScreen();
  });

  test('says that a draft no longer exists', async () => {
    await renderAppealScreens('AppealForm', { type: 'general', draftId: 'deleted-id' });

    expect(await screen.findByText('This draft no longer exists')).toBeOnTheScreen();
  });
});
