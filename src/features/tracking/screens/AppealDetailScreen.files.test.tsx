import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton, TEST_API_URL } from '@/testing';
import { openAppeal, TEST_REPLY } from '@/testing/appeals/openAppeal';
import { createTestAttachment } from '@/testing/appeals/renderTrackingScreens';

async function downloadAttachment(fileName: string) {
  const attachment = createTestAttachment(fileName);
  const context = await openAppeal({ attachments: [attachment] });
  const { sourceFiles, device } = context.services;
  sourceFiles.setContent(TEST_API_URL + attachment.fileUrl, '%PDF-1.7');
  await pressButton(`Share ${fileName}`);
  await waitFor(() => expect(device.activity.sharedFiles).toHaveLength(1));
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  return context;
}

test('a downloaded file is available offline', async () => {
  const { device } = (await downloadAttachment('Договор.pdf')).services;
  act(() => device.updateSettings({ isOnline: false }));

  await pressButton('Share Договор.pdf');

  await waitFor(() => expect(device.activity.sharedFiles).toHaveLength(2));
});

test('a downloaded file gets the extension of its content', async () => {
  const { device } = (await downloadAttachment('../Скан.jpg')).services;

  expect(device.activity.sharedFiles[0]?.path).toMatch(/[0-9a-f]\/Скан\.pdf$/);
});

test('sign-out deletes a downloaded file', async () => {
  const { services, sessionStore } = await downloadAttachment('Договор.pdf');
  const { path } = services.device.activity.sharedFiles[0]!;

  await act(() => sessionStore.actions.endSession('signedOut'));

  expect(await services.fileStorage.getFileInfo(path)).toBeNull();
});

test('the receipt is downloaded again after the appeal has changed', async () => {
  const { appeal, services, queryClient } = await openAppeal();
  const { exportedFiles, sharedFiles } = services.device.activity;
  const url = `${TEST_API_URL}/api/v1/appeals/${appeal.id}/receipt?language=en`;
  services.sourceFiles.setContent(url, 'without the reply');
  await pressButton('Share receipt');
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  services.sourceFiles.setContent(url, 'with the reply');
  Object.assign(appeal, { status: 'answered', reply: TEST_REPLY, updatedAt: TEST_REPLY.at });
  await act(() => queryClient.invalidateQueries());
  await screen.findByText(TEST_REPLY.text);

  await pressButton('Save receipt');

  await screen.findByText('File saved');
  expect(await services.fileStorage.readText(exportedFiles[0]!.path)).toBe('with the reply');
});
