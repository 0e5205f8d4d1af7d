import { screen, waitFor } from '@testing-library/react-native';

import { Button, Checkbox, FieldFrame } from '@/src/components/ui';
import { TEST_USER, typeText } from '@/testing';
import { installAppealsApi, renderAppealScreens } from '@/testing/appeals/renderAppealScreens';
import { createTestValues, TEST_OFFICE } from '@/testing/appeals/testAppeals';

import { listLocalAppeals } from '../storage/localAppealStore';
import { saveDraft } from '../storage/transitions';

// Every control of the form draws one of these. The spies keep the real components.
jest.mock('@/src/components/ui/FieldFrame', () => ({
  FieldFrame: jest.fn(jest.requireActual('@/src/components/ui/FieldFrame').FieldFrame),
}));
jest.mock('@/src/components/ui/Checkbox', () => ({
  Checkbox: jest.fn(jest.requireActual('@/src/components/ui/Checkbox').Checkbox),
}));
jest.mock('@/src/components/ui/Button', () => ({
  Button: jest.fn(jest.requireActual('@/src/components/ui/Button').Button),
}));

const renderSpies = [jest.mocked(FieldFrame), jest.mocked(Checkbox), jest.mocked(Button)];

beforeEach(async () => {
  installAppealsApi();
  await saveDraft(TEST_USER.id, {
    id: 'draft-id',
    type: 'entrepreneur',
    values: createTestValues(),
  });
  const { queryClient } = await renderAppealScreens('AppealForm', {
    type: 'entrepreneur',
    draftId: 'draft-id',
  });
  await screen.findByText(TEST_OFFICE.name);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
});

test('a keystroke in a 4,000-character text renders no other field', async () => {
  await typeText('Appeal text', 'я'.repeat(3999));
  renderSpies.forEach((spy) => spy.mockClear());

  await typeText('Appeal text', 'я'.repeat(4000));

  const renderedLabels = renderSpies.flatMap((spy) => spy.mock.calls.map(([{ label }]) => label));
  expect(renderedLabels).toEqual(['Appeal text']);
});

test('a crash in the render after a keystroke loses nothing of the draft', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const renderField = jest.mocked(FieldFrame);

  await renderField.withImplementation(
    () => {
      throw new Error('render failed');
    },
    async () => await typeText('Appeal text', 'Последняя правка'),
  );

  logError.mockRestore();
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  expect(await listLocalAppeals(TEST_USER.id)).toMatchObject([
    { values: { text: 'Последняя правка' } },
  ]);
});
