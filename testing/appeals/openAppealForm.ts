import { act, screen, waitFor } from '@testing-library/react-native';

import type { AppealValues } from '@/src/features/appeals/storage/localAppeal';
import { saveDraft } from '@/src/features/appeals/storage/transitions';

import { TEST_USER } from '../testSession';
import { renderAppealScreens } from './renderAppealScreens';
import { createTestValues } from './testAppeals';

export async function openAppealForm(params: object = { type: 'general' }) {
  const context = await renderAppealScreens('Appeals');
  await waitFor(() => expect(context.queryClient.isFetching()).toBe(0));
  await act(async () => context.navigation.navigate('AppealForm', { type: 'general', ...params }));
  await screen.findByLabelText('Appeal text');
  return context;
}

export async function openDraft(values: Partial<AppealValues>) {
  await saveDraft(TEST_USER.id, {
    id: 'draft-id',
    type: 'general',
    values: createTestValues(values),
  });
  return openAppealForm({ draftId: 'draft-id' });
}
