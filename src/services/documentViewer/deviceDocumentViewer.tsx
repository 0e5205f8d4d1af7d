import { startActivityAsync } from 'expo-intent-launcher';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { getExistingFile, resolveUri } from '../fileStorage/deviceFiles';
import { hasErrorCode } from '../hasErrorCode';
import { deviceSharing } from '../sharing/deviceSharing';
import type { DocumentFile, DocumentViewer, DocumentViewProps } from './DocumentViewer';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** Gives the document no scripts and no other file. A link in it opens in the browser. */
function DocumentView({ file, onError }: DocumentViewProps): ReactElement {
  const uri = resolveUri(file.path);
  return (
    <WebView
      accessibilityLabel={file.title}
      source={{ uri }}
      // WebKit renders a DOCX through Quick Look, under a URL scheme of its own.
      originWhitelist={['file://*', 'x-apple-ql-id*']}
      allowingReadAccessToURL={uri}
      javaScriptEnabled={false}
      onError={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}

async function openDocument(file: DocumentFile): Promise<void> {
  const { contentUri } = getExistingFile(file.path);
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: contentUri,
      type: file.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch (error) {
    // A second tap arrives while the first viewer is still starting.
    if (hasErrorCode(error, 'E_ACTIVITY_ALREADY_STARTED')) {
      return;
    }
    // No installed app views this type.
    await deviceSharing.shareFile(file);
  }
}

// Android's WebView shows neither PDF nor DOCX.
export const deviceDocumentViewer: DocumentViewer =
  Platform.OS === 'android' ? { kind: 'external', openDocument } : { kind: 'inline', DocumentView };
