import { screen } from '@testing-library/react-native';

import { installFakeApi, renderScreens } from '@/testing';
import { createTestInspection } from '@/testing/testInspections';

import { inspectionsScreens } from './inspectionsScreens';

test('an empty supervising body, end date and category each read "Not published"', async () => {
  installFakeApi({ 'GET /inspections/:id': () => ({ data: createTestInspection() }) });

  await renderScreens(inspectionsScreens, {
    name: 'InspectionDetail',
    params: { inspectionId: '1' },
  });

  expect(await screen.findAllByText('Not published')).toHaveLength(3);
});
