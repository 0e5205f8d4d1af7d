import { renderHook, waitFor } from '@testing-library/react-native';

import { createProviders, TEST_USER } from '@/testing';
import { installAppealsApi } from '@/testing/appeals/renderAppealScreens';
import { createTestAppeal } from '@/testing/appeals/testAppeals';

import { useAppeal } from './useAppeal';
import { useAppealList } from './useAppealList';

test('gives a listed appeal when its own request fails', async () => {
  const appeal = createTestAppeal();
  installAppealsApi([appeal]);
  const { wrapper } = await createProviders({ user: TEST_USER });
  const list = renderHook(() => useAppealList(), { wrapper });
  await waitFor(() => expect(list.result.current.appeals).toHaveLength(1));

  const { result } = renderHook(() => useAppeal(appeal.id), { wrapper });

  await waitFor(() => expect(result.current.isError).toBe(true));
  expect(result.current.data).toEqual(appeal);
});
