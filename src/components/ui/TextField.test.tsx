import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing';
import { setFontScale } from '@/testing/setFontScale';

import { TextField } from '.';

test.each([
  [1, 88],
  [2, 154],
])('at a font scale of %i, three lines need a height of %i', async (fontScale, minHeight) => {
  setFontScale(fontScale);

  await renderWithProviders(<TextField label="Message" multiline minLineCount={3} />);

  expect(screen.getByLabelText('Message')).toHaveStyle({ minHeight });
});
