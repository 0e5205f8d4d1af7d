import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import {
  attachFiles,
  MESSAGE_TEXT,
  openAdditionForm,
  typeMessage,
} from '@/testing/appeals/openAdditionForm';

test('a message over the limit cannot be sent', async () => {
  await openAdditionForm();

  await typeMessage('😀'.repeat(4001));

  expect(screen.getByText(/^Remove 1 character/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a file beyond the remaining count is not added', async () => {
  const { services } = await openAdditionForm({ remainingAttachmentCount: 1 });

  await attachFiles(services, ['a.pdf', 'b.pdf']);

  expect(await screen.findByText(/“b.pdf” was not added/)).toBeOnTheScreen();
});

test('a full appeal that is not registered says when more files can be added', async () => {
  await openAdditionForm({ remainingAttachmentCount: 0 });

  expect(screen.getByText(/once the appeal is registered/)).toBeOnTheScreen();
});

test('a failed save of the draft is shown', async () => {
  await openAdditionForm();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));

  await typeMessage(MESSAGE_TEXT);

  expect(await screen.findByText('The draft is not saved')).toBeOnTheScreen();
});
