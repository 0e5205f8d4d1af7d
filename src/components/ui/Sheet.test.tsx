import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { ScreenDefinition } from '@/src/types/routes';
import { renderScreens } from '@/testing';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

function SheetScreen() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title="Topic" onClose={() => setIsOpen(false)}>
        <AppText>Housing</AppText>
      </Sheet>
    </>
  );
}

const SCREENS: ScreenDefinition[] = [
  { name: 'Settings', component: SheetScreen, titleKey: 'common:appName' },
  { name: 'Notifications', component: SheetScreen, titleKey: 'common:appName' },
];

async function openSheet() {
  const context = await renderScreens(SCREENS, { name: 'Settings' });
  fireEvent.press(await screen.findByRole('button', { name: 'Open' }));
  await screen.findByText('Housing');
  return context;
}

test("Android's back button closes a sheet", async () => {
  await openSheet();

  fireEvent(screen.getByText('Housing'), 'requestClose');

  expect(screen.queryByText('Housing')).toBeNull();
});

test('a sheet closes when another screen opens', async () => {
  const { navigation } = await openSheet();

  act(() => navigation.navigate('Notifications'));

  expect(screen.queryByText('Housing', { includeHiddenElements: true })).toBeNull();
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
