import AsyncStorage from '@react-native-async-storage/async-storage';

import { deleteStoredSession } from '@/src/api';
import type { Services } from '@/src/services';

import { HAS_LAUNCHED_KEY } from './storageKeys';

/**
 * On the first launch, deletes an earlier installation's data. The iOS Keychain survives an
 * uninstall, and a backup restores the documents directory without AsyncStorage.
 */
export async function deletePreviousInstallation({
  secureStorage,
  fileStorage,
}: Pick<Services, 'secureStorage' | 'fileStorage'>): Promise<void> {
  if (await AsyncStorage.getItem(HAS_LAUNCHED_KEY)) {
    return;
  }
  await deleteStoredSession(secureStorage);
  await fileStorage.deletePath('durable/');
  await AsyncStorage.setItem(HAS_LAUNCHED_KEY, 'true');
}
