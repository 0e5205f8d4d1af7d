import { screen } from '@testing-library/react-native';

import { createProblem, installFakeApi, pressButton, TEST_USER } from '@/testing';
import { installAppealsApi, renderAppealScreens } from '@/testing/appeals/renderAppealScreens';
import { createTestValues } from '@/testing/appeals/testAppeals';

import { submitDraft } from '../storage/transitions';

async function openConfirmation() {
  await submitDraft(TEST_USER.id, { id: 'appeal-id', type: 'general', values: createTestValues() });
  return renderAppealScreens('AppealConfirmation', { appealId: 'appeal-id' });
}

test('copies the registration number', async () => {
  installAppealsApi();
  const { services } = await openConfirmation();

  await pressButton('Copy number');
  await screen.findByText('Copied');

  expect(services.device.activity.copiedTexts).toEqual(['2027-0000001']);
});

test('shows the waiting banner when offline', async () => {
  installFakeApi();

  await openConfirmation();

  expect(await screen.findByText('Waiting for network')).toBeOnTheScreen();
});

test('shows the reason for a refusal', async () => {
  installAppealsApi().handlers['POST /appeals'] = () => createProblem(422, 'office_unavailable');

  await openConfirmation();

  expect(await screen.findByText(/This office is not available/)).toBeOnTheScreen();
});
