import { act, screen } from '@testing-library/react-native';

import type { ScreenDefinition } from '@/src/types/routes';
import { renderScreens } from '@/testing';

import { VideoPage } from './VideoPage';

const mockPlayer = {
  status: 'loading',
  pause: jest.fn(),
  addListener: () => ({ remove: jest.fn() }),
};

jest.mock('expo-video', () => ({ useVideoPlayer: () => mockPlayer, VideoView: () => null }));

const VideoScreen = () => <VideoPage url="/video" />;
const EmptyScreen = () => null;
const SCREENS: ScreenDefinition[] = [
  { name: 'MediaViewer', component: VideoScreen, titleKey: 'common:appName' },
  { name: 'Notifications', component: EmptyScreen, titleKey: 'common:appName' },
];

test('a buffering video shows a spinner', async () => {
  await renderScreens(SCREENS, { name: 'MediaViewer' });

  expect(screen.getByLabelText(/Loading/)).toBeOnTheScreen();
});

test('a video pauses when another screen opens', async () => {
  const { navigation } = await renderScreens(SCREENS, { name: 'MediaViewer' });

  act(() => navigation.navigate('Notifications'));

  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
});
