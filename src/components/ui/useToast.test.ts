import { renderHook } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import Toast from 'react-native-root-toast';

import { useToast } from './useToast';

test('a toast appears at the top while the keyboard is open', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const showLibraryToast = jest.spyOn(Toast, 'show').mockImplementation();
  const showToast = renderHook(useToast).result.current;

  showToast('Sent');

  expect(showLibraryToast.mock.lastCall?.[1]).toMatchObject({ position: Toast.positions.TOP });
});
