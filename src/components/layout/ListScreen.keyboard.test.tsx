import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Text } from 'react-native';

import { renderWithProviders } from '@/testing';

import { ListScreen } from './ListScreen';

test('dragging a list dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderWithProviders(
    <ListScreen data={['Row']} renderItem={({ item }) => <Text>{item}</Text>} />,
  );

  fireEvent(screen.getByText('Row'), 'scrollBeginDrag', { nativeEvent: {} });

  expect(dismissKeyboard).toHaveBeenCalled();
});
