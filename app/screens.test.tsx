import { StackActions } from '@react-navigation/native';
import { act, isHiddenFromAccessibility, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RouteName } from '@/src/types/routes';
import { renderScreens, TEST_USER } from '@/testing';

import { SCREENS } from './screens';
import { SECTIONS } from './sections';

// Larger than any padding of the theme, so only an inset can account for them.
const INSETS = { top: 201, bottom: 202, left: 0, right: 0 };
const ID = '5f0c8a1e-7b3d-4c29-8e61-2a9d4b7c3f10';
const ROUTE_PARAMS: Partial<Record<RouteName, object>> = {
  AppealForm: { type: 'general' },
  AppealConfirmation: { appealId: ID },
  AppealDetail: { appealId: ID },
  AppealAddition: { appealId: ID },
  AppointmentConfirmation: { appointmentId: ID },
  AppointmentDetail: { appointmentId: ID },
  SignInCode: { email: TEST_USER.email, resendAtMs: 0 },
  NewsDetail: { newsId: ID },
  MediaViewer: { newsId: ID, mediaId: ID },
  StoryViewer: { storyId: ID },
  DocumentCategory: { collection: 'library', categoryId: ID },
  DocumentDetail: { documentId: ID },
  InspectionDetail: { inspectionId: ID },
  InspectionResults: { taxId: '0077001007' },
  OfficeDetail: { officeId: ID },
  QuizPlay: { setId: ID },
  QuizResult: { set: { id: ID, title: 'Rights', questions: [] }, answers: [] },
};
const STACK_SCREEN_NAMES = SCREENS.map(({ name }) => name).filter((name) => name !== 'Tabs');

/** Opens a screen above the tabs. No server answers, so it shows its offline state. */
async function openScreen(name: RouteName) {
  jest.mocked(useSafeAreaInsets).mockReturnValue(INSETS);
  const user = name.startsWith('SignIn') ? undefined : TEST_USER;
  const { navigation, queryClient } = await renderScreens(
    SCREENS,
    { name: 'Tabs' },
    { user, sections: [...SECTIONS] },
  );
  await act(async () => navigation.dispatch(StackActions.push(name, ROUTE_PARAMS[name])));
  await waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
  return navigation;
}

/** Ignores the tabs underneath, which are hidden. */
function getMaxPadding(property: 'paddingTop' | 'paddingBottom') {
  const paddings = screen.root
    .findAll((node) => typeof node.type === 'string' && !isHiddenFromAccessibility(node))
    .map(
      ({ props }) => StyleSheet.flatten([props.style, props.contentContainerStyle])[property] ?? 0,
    );
  return Math.max(...paddings);
}

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test.each(STACK_SCREEN_NAMES)('%s stays clear of the status bar and the home bar', async (name) => {
  await openScreen(name);

  expect(getMaxPadding('paddingTop')).toBeGreaterThanOrEqual(INSETS.top);
  expect(getMaxPadding('paddingBottom')).toBeGreaterThanOrEqual(INSETS.bottom);
});

if (Platform.OS === 'android') {
  test.each(STACK_SCREEN_NAMES.filter((name) => name !== 'QuizResult'))(
    'the back button closes %s',
    async (name) => {
      const navigation = await openScreen(name);
      expect(navigation.getRootState()?.routes).toMatchObject([{ name: 'Tabs' }, { name }]);

      await pressBackButton();

      expect(navigation.getRootState()?.routes).toMatchObject([{ name: 'Tabs' }]);
    },
  );

  test('the back button asks before it discards an unsent quiz result', async () => {
    await openScreen('QuizResult');

    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Leave' })).toBeOnTheScreen();
  });
}
