import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing';

import { VideoPage } from './VideoPage';

jest.mock('expo-video', () => {
  const player = { status: 'loading', addListener: () => ({ remove: jest.fn() }) };
  return { useVideoPlayer: () => player, VideoView: () => null };
});

test('a buffering video shows a spinner', async () => {
  await renderWithProviders(<VideoPage url="/video" />);

  expect(screen.getByLabelText(/Loading/)).toBeOnTheScreen();
});
