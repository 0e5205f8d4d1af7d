import { fireEvent, screen } from '@testing-library/react-native';

import { readSettings } from '@/src/storage/settings';
import { SECTION_NAMES, type SectionDefinition, type SectionName } from '@/src/types/sections';
import { pressButton, renderWithProviders } from '@/testing';

import { TabEditorScreen } from './TabEditorScreen';

const sections = SECTION_NAMES.map((name): SectionDefinition => ({
  name,
  icon: 'star',
  path: name,
  component: () => null,
}));

function renderEditor(tabs: SectionName[]) {
  return renderWithProviders(<TabEditorScreen />, { sections, settings: { tabs } });
}

test.each([
  ['Add Quiz', ['News', 'Appeals', 'Contacts', 'Quiz']],
  ['Remove News', ['Appeals', 'Contacts']],
  ['Move Contacts up', ['News', 'Contacts', 'Appeals']],
])('"%s" is stored at once', async (buttonName, expectedTabs) => {
  await renderEditor(['News', 'Appeals', 'Contacts']);

  await pressButton(buttonName);

  expect((await readSettings()).tabs).toEqual(expectedTabs);
});

test('the preview shows a change at once', async () => {
  await renderEditor(['News', 'Appeals']);

  await pressButton('Add Quiz');

  expect(screen.getByRole('img', { name: /News, Appeals, Quiz, More$/ })).toBeOnTheScreen();
});

test("the drag handle's accessibility action moves a tab down", async () => {
  await renderEditor(['News', 'Appeals']);

  fireEvent(screen.getByRole('button', { name: 'Reorder News' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  expect((await readSettings()).tabs).toEqual(['Appeals', 'News']);
});

test('adding a sixth tab is refused with a message', async () => {
  await renderEditor(['News', 'Appeals', 'Contacts', 'Register']);

  await pressButton('Add Quiz');

  expect(await screen.findByText(/at most 5 tabs/)).toBeOnTheScreen();
  expect((await readSettings()).tabs).not.toContain('Quiz');
});
