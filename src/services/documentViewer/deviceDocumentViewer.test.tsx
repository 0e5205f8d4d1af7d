import { fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFileStorage } from '../fileStorage/deviceFileStorage';
import { deviceDocumentViewer } from './deviceDocumentViewer';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const FILE = { path: 'cache/reply.pdf', mimeType: 'application/pdf', title: 'Reply' } as const;

afterEach(() => jest.clearAllMocks());
beforeEach(() => deviceFileStorage.writeText(FILE.path, '%PDF'));

test('only iOS shows a document inside the app', () => {
  expect(deviceDocumentViewer.kind).toBe(Platform.OS === 'ios' ? 'inline' : 'external');
});

if (deviceDocumentViewer.kind === 'inline') {
  const { DocumentView } = deviceDocumentViewer;

  test('the web view can read only the shown file, and runs no scripts', async () => {
    const uri = await deviceFileStorage.getDisplayUri(FILE.path);

    render(<DocumentView file={FILE} onError={jest.fn()} />);

    expect(screen.getByLabelText('Reply').props).toMatchObject({
      source: { uri },
      allowingReadAccessToURL: uri,
      javaScriptEnabled: false,
    });
  });

  test('a document that ends the web process is reported as an error', () => {
    const onError = jest.fn();
    render(<DocumentView file={FILE} onError={onError} />);

    fireEvent(screen.getByLabelText('Reply'), 'contentProcessDidTerminate');

    expect(onError).toHaveBeenCalled();
  });
} else {
  const { openDocument } = deviceDocumentViewer;

  test('openDocument sends a VIEW intent that may read the content URI', async () => {
    jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue('content://reply.pdf');

    await openDocument(FILE);

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://reply.pdf',
      type: 'application/pdf',
      flags: 1,
    });
  });

  test('openDocument opens no share sheet over a viewer that is starting', async () => {
    const error = Object.assign(new Error('started'), { code: 'E_ACTIVITY_ALREADY_STARTED' });
    jest.mocked(startActivityAsync).mockRejectedValueOnce(error);

    await openDocument(FILE);

    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('openDocument opens the share sheet when no app views the type', async () => {
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found'));

    await openDocument(FILE);

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });
}
