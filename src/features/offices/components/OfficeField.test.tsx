import { fireEvent, screen } from '@testing-library/react-native';

import {
  installFakeApi,
  pressButton,
  pressControl,
  renderWithProviders,
  typeText,
} from '@/testing';
import { createTestOffice } from '@/testing/testOffices';

import { OfficeField } from './OfficeField';

const forestOffice = createTestOffice();
const birchOffice = createTestOffice({ name: 'Прокуратура Берёзовского района' });
const mountainOffice = createTestOffice({ name: 'Прокуратура края', region: 'Горный край' });

async function openPicker({
  officeId = '',
  items = [forestOffice, birchOffice, mountainOffice],
} = {}) {
  const onChange = jest.fn();
  installFakeApi({ 'GET /offices': () => ({ data: { items } }) });
  await renderWithProviders(<OfficeField label="Office" officeId={officeId} onChange={onChange} />);
  await pressButton(/^Office/);
  await screen.findAllByRole('radio');
  return onChange;
}

test('selects an office by region and then by name', async () => {
  const onChange = await openPicker();

  await pressControl('radio', 'Озёрная область');
  await typeText('Search', 'березов');
  fireEvent.press(screen.getByRole('radio'));

  expect(onChange).toHaveBeenCalledWith(birchOffice.id);
});

test('clears the search for a region before it lists the offices', async () => {
  await openPicker();

  await typeText('Search', 'озерн');
  fireEvent.press(screen.getByRole('radio'));

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('returns from the offices to the regions', async () => {
  await openPicker();
  await pressControl('radio', 'Озёрная область');

  await pressButton(/Change region/);

  expect(screen.getByRole('radio', { name: 'Горный край' })).toBeOnTheScreen();
});

test('mounts only a window of a region with 2,000 offices', async () => {
  await openPicker({ items: Array.from({ length: 2000 }, () => createTestOffice()) });

  await pressControl('radio', 'Озёрная область');

  expect(screen.getAllByRole('radio').length).toBeLessThan(50);
});

test('says that the selected office has left the directory', async () => {
  await openPicker({ officeId: createTestOffice().id });

  expect(screen.getByText(/no longer listed/)).toBeOnTheScreen();
});

test('shows "No connection" when the directory was never cached', async () => {
  await renderWithProviders(<OfficeField label="Office" officeId="" onChange={jest.fn()} />);

  await pressButton(/^Office/);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
