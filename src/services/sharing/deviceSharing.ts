import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { getExistingFile } from '../fileStorage/deviceFiles';
import { exportFile } from './exportFile';
import type { Sharing } from './Sharing';

export const deviceSharing: Sharing = {
  exportFile,
  async shareLink({ title, url }) {
    // Android drops `url`, so there the link goes in `message`.
    const content =
      Platform.OS === 'android' ? { title, message: `${title}\n${url}` } : { message: title, url };
    await Share.share(content, { subject: title });
  },
  async shareFile({ path, mimeType, title }) {
    await shareAsync(getExistingFile(path).uri, { mimeType, dialogTitle: title });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
