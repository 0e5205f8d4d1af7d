import { act, screen, waitFor } from '@testing-library/react-native';

import { FileStorageError, type Services } from '@/src/services';
import { createProblem, installFakeApi, pressButton, renderScreens, TEST_API_URL } from '@/testing';
import { createTestDocument } from '@/testing/testContent';

import { documentsScreens } from './documentsScreens';

const document = createTestDocument();

async function renderDocument(services: Partial<Services> = {}) {
  installFakeApi({ 'GET /documents/:id': () => ({ data: document }) });
  const context = await renderScreens(
    documentsScreens,
    { name: 'DocumentDetail', params: { documentId: document.id } },
    { services },
  );
  context.services.sourceFiles.setContent(TEST_API_URL + document.fileUrl, 'bytes');
  await screen.findByText(document.title);
  return context;
}

test('without an inline viewer, the document opens in another app', async () => {
  const openDocument = jest.fn().mockResolvedValue(undefined);
  await renderDocument({ documentViewer: { kind: 'external', openDocument } });

  await pressButton('Open document');

  await waitFor(() =>
    expect(openDocument).toHaveBeenCalledWith(
      expect.objectContaining({ path: expect.stringMatching(/\.pdf$/) }),
    ),
  );
});

test('a download shows its progress until it is cancelled', async () => {
  const { services } = await renderDocument();
  jest.spyOn(services.fileStorage, 'downloadFile').mockImplementation(
    ({ signal, onProgress }) =>
      new Promise((_resolve, reject) => {
        onProgress?.(0.4);
        signal?.addEventListener('abort', () => reject(new FileStorageError('cancelled', '')));
      }),
  );
  await pressButton('Open document');
  await screen.findByText('Downloading: 40%');

  await pressButton('Cancel download');

  await waitFor(() => expect(screen.queryAllByText(/Downloading|Not downloaded/).length).toBe(0));
});

test('an unpublished document is no longer shown from the cache', async () => {
  const { queryClient } = await renderDocument();
  installFakeApi({ 'GET /documents/:id': () => createProblem(404, 'not_found') });

  await act(() => queryClient.refetchQueries());

  expect(await screen.findByRole('heading', { name: 'Not available' })).toBeOnTheScreen();
});

test('an unpublished favorite is shown with a warning', async () => {
  const { queryClient } = await renderDocument();
  await pressButton('Add to Favorites');
  await screen.findByText('Saved offline');
  installFakeApi({ 'GET /documents/:id': () => createProblem(404, 'not_found') });

  await act(() => queryClient.refetchQueries());

  expect(await screen.findByText(/reading your saved copy/)).toBeOnTheScreen();
});
