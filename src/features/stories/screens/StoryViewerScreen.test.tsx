import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AppState } from 'react-native';

import { installFakeApi, pressButton, renderScreens } from '@/testing';

import { storiesScreens } from './storiesScreens';

function createStory(id: string) {
  const slides = [1, 2].map((number) => ({ imageUrl: `/${id}${number}`, caption: id + number }));
  return { id, title: `Story ${id}`, slides };
}

beforeEach(() => {
  jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  AppState.currentState = 'active';
});

async function renderViewer() {
  installFakeApi({ 'GET /stories': () => ({ data: { items: ['A', 'B'].map(createStory) } }) });
  const context = await renderScreens(storiesScreens, {
    name: 'StoryViewer',
    params: { storyId: 'A' },
  });
  await screen.findByText('A1');
  return context;
}

function loadImage() {
  fireEvent(screen.getByLabelText('Story A'), 'load', { nativeEvent: {} });
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

test('a slide lasts 6 seconds from when its picture has loaded', async () => {
  await renderViewer();
  await advanceTime(10_000);
  loadImage();

  await advanceTime(5999);
  expect(screen.getByText('A1')).toBeOnTheScreen();

  await advanceTime(1);
  expect(screen.getByText('A2')).toBeOnTheScreen();
});

test('a hold pauses a slide, which then runs for its remaining time', async () => {
  await renderViewer();
  loadImage();
  await advanceTime(4000);

  fireEvent(screen.getByRole('button', { name: 'Next slide' }), 'longPress');
  await advanceTime(60_000);
  expect(screen.getByText('A1')).toBeOnTheScreen();

  fireEvent(screen.getByRole('button', { name: 'Next slide' }), 'pressOut');
  await advanceTime(2000);
  expect(screen.getByText('A2')).toBeOnTheScreen();
});

test('a slide that a tap opens has its own 6 seconds', async () => {
  await renderViewer();
  loadImage();
  await advanceTime(4000);

  await pressButton('Next slide');
  loadImage();
  await advanceTime(5999);

  expect(screen.getByText('A2')).toBeOnTheScreen();
});

test('taps go forward and back across stories', async () => {
  await renderViewer();

  await pressButton('Next slide');
  await pressButton('Next slide');
  expect(screen.getByText('B1')).toBeOnTheScreen();

  await pressButton('Previous slide');
  expect(screen.getByText('A2')).toBeOnTheScreen();
});

test('a tap on the caption goes forward', async () => {
  await renderViewer();

  fireEvent.press(screen.getByText('A1'));

  expect(screen.getByText('A2')).toBeOnTheScreen();
});

test('a hold on the caption pauses the slide', async () => {
  await renderViewer();
  loadImage();

  fireEvent(screen.getByText('A1'), 'longPress');
  await advanceTime(60_000);

  expect(screen.getByText('A1')).toBeOnTheScreen();
});

test('no slide advances under a screen reader', async () => {
  const { services } = await renderViewer();
  act(() => services.device.updateSettings({ isScreenReaderEnabled: true }));
  loadImage();

  await advanceTime(60_000);

  expect(screen.getByText('A1')).toBeOnTheScreen();
});

test('no slide advances in the background', async () => {
  AppState.currentState = 'background';
  await renderViewer();
  loadImage();

  await advanceTime(60_000);

  expect(screen.getByText('A1')).toBeOnTheScreen();
});

test('a newly published story does not move the open slide', async () => {
  const { queryClient } = await renderViewer();
  await pressButton('Next slide');
  installFakeApi({ 'GET /stories': () => ({ data: { items: ['C', 'A'].map(createStory) } }) });

  await act(() => queryClient.refetchQueries());
  await advanceTime(1);

  expect(screen.getByText('A2')).toBeOnTheScreen();
});
