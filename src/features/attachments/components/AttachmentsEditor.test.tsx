import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import type { Services } from '@/src/services';
import { pressButton, renderWithProviders } from '@/testing';

import type { LocalAttachment } from '../storage/localAttachment';
import { AttachmentsEditor } from './AttachmentsEditor';

const PDF = { fileName: 'scan.pdf', mimeType: 'application/pdf', content: '%PDF-1.7' };

function StatefulEditor() {
  const [attachments, setAttachments] = useState<LocalAttachment[]>([]);
  return (
    <AttachmentsEditor
      attachments={attachments}
      maxCount={2}
      directoryPath="durable/draft"
      onChange={setAttachments}
    />
  );
}

async function pickFiles(
  files: (typeof PDF & { sizeBytes?: number })[],
  overrides?: Partial<Services>,
) {
  const { services } = await renderWithProviders(<StatefulEditor />, { services: overrides });
  services.pickers.setNextSelection(files);
  await pressButton('Attach from Files');
}

test('refuses a file one byte over the limit, with both sizes', async () => {
  await pickFiles([{ ...PDF, sizeBytes: 10_485_761 }]);

  expect(
    await screen.findByText('“scan.pdf” is 10.1 MB, and the limit is 10 MB.'),
  ).toBeOnTheScreen();
});

test("releases the picker's copy of a refused file", async () => {
  const { pickers } = (await renderWithProviders(<StatefulEditor />)).services;
  const releaseFiles = jest.spyOn(pickers, 'releaseFiles');
  const pickedFiles = pickers.setNextSelection([{ ...PDF, sizeBytes: 10_485_761 }]);

  await pressButton('Attach from Files');
  await screen.findByRole('alert');

  expect(releaseFiles).toHaveBeenCalledWith(pickedFiles);
});

test('refuses an HTML file named .pdf, with the allowed types', async () => {
  await pickFiles([{ ...PDF, content: '<html>' }]);

  expect(await screen.findByText(/“scan.pdf”.*PDF, JPG, PNG or DOCX/)).toBeOnTheScreen();
});

test('offers no picker once maxCount files are attached', async () => {
  await pickFiles([PDF, PDF]);
  await screen.findByText('2 of 2');

  expect(screen.queryByRole('button', { name: 'Attach from Files' })).toBeNull();
});

test('removes a file after a confirmation', async () => {
  await pickFiles([PDF]);

  await pressButton('Remove scan.pdf');
  await pressButton('Remove');

  expect(await screen.findByText('0 of 2')).toBeOnTheScreen();
});

test('previews a document in a sheet if there is an inline viewer', async () => {
  await pickFiles([PDF]);

  await pressButton('Open scan.pdf');

  expect(await screen.findByRole('heading', { name: 'scan.pdf' })).toBeOnTheScreen();
});

test('opens a document in another app if there is no inline viewer', async () => {
  const openDocument = jest.fn(async () => undefined);
  await pickFiles([PDF], { documentViewer: { kind: 'external', openDocument } });

  await pressButton('Open scan.pdf');

  expect(openDocument).toHaveBeenCalledWith(expect.objectContaining({ title: 'scan.pdf' }));
});

test('links to the settings when the camera permission is denied', async () => {
  const { services } = await renderWithProviders(<StatefulEditor />);
  services.device.updateSettings({ cameraPermission: 'denied' });

  await pressButton('Attach from Camera');
  await pressButton('Open settings');

  expect(services.device.activity.openedUrls).toEqual(['app-settings:']);
});
