import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithProviders } from '@/testing';

import { ListScreen } from './ListScreen';

const ROW_COUNT = 2000;
const ROW_HEIGHT = 100;
const VIEWPORT_SIZE = { width: 390, height: 800 };
const CONTENT_SIZE = { width: 390, height: ROW_COUNT * ROW_HEIGHT };

/** Jest has no layout engine, so this reports the sizes that the native views would. */
async function renderScrolledList(rowIndex: number) {
  await renderWithProviders(
    <ListScreen
      aria-label="Rows"
      data={Array.from({ length: ROW_COUNT }, (_, index) => index)}
      keyExtractor={String}
      getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
      renderItem={({ item }) => <Text>{`Row ${item}`}</Text>}
    />,
  );
  const list = screen.getByLabelText('Rows');
  fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT_SIZE } });
  fireEvent(list, 'contentSizeChange', CONTENT_SIZE.width, CONTENT_SIZE.height);
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
      contentSize: CONTENT_SIZE,
      layoutMeasurement: VIEWPORT_SIZE,
    },
  });
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test.each([0, 1000])(
  'a list of 2,000 rows mounts only a window around row %i',
  async (rowIndex) => {
    await renderScrolledList(rowIndex);

    // The window grows in batches, to three screens past the viewport.
    await screen.findByText(`Row ${rowIndex + 30}`);

    expect(screen.getAllByText(/^Row/).length).toBeLessThan(80);
  },
);
