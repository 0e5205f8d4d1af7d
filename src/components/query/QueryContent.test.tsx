import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';

import { listNewsRegions } from '@/src/api/generated/sdk';
import { useApiClient } from '@/src/hooks/useApiClient';
import { createProblem, installFakeApi, renderWithProviders } from '@/testing';
import { createFakeServices } from '@/testing/fakes';

import { QueryContent, StaleDataBanner } from '.';

const ROUTE = 'GET /news/regions';
const respondWithRegions = () => ({ data: { items: ['Москва'] } });

function Regions() {
  const apiClient = useApiClient();
  const query = useQuery({
    queryKey: ['regions'],
    queryFn: async () => (await listNewsRegions({ client: apiClient })).data.items,
  });
  return (
    <>
      <StaleDataBanner query={query} />
      <QueryContent query={query} skeleton={<Text>Skeleton</Text>}>
        {(regions) => <Text>{regions.join()}</Text>}
      </QueryContent>
    </>
  );
}

test('the skeleton shows until the first response', async () => {
  installFakeApi({ [ROUTE]: () => new Promise(() => undefined) });

  await renderWithProviders(<Regions />);

  expect(screen.getByText('Skeleton')).toBeOnTheScreen();
});

test('a failed load is announced', async () => {
  installFakeApi({ [ROUTE]: () => createProblem(500, 'internal_error') });

  await renderWithProviders(<Regions />);
  await screen.findByRole('button', { name: 'Try again' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Could not load');
});

test('a missing record offers no retry', async () => {
  installFakeApi({ [ROUTE]: () => createProblem(404, 'not_found') });

  await renderWithProviders(<Regions />);
  await screen.findByRole('heading', { name: 'Not available' });

  expect(screen.queryByRole('button')).toBeNull();
});

test('Try again loads the content after a server error', async () => {
  const api = installFakeApi({ [ROUTE]: () => createProblem(500, 'internal_error') });
  await renderWithProviders(<Regions />);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  api.handlers[ROUTE] = respondWithRegions;
  fireEvent.press(retryButton);

  expect(await screen.findByText('Москва')).toBeOnTheScreen();
});

test('a reconnect replaces "No connection" with the content', async () => {
  const services = createFakeServices({ isOnline: false });
  await renderWithProviders(<Regions />, { services });
  await screen.findByRole('heading', { name: 'No connection' });

  installFakeApi({ [ROUTE]: respondWithRegions });
  act(() => services.device.updateSettings({ isOnline: true }));

  expect(await screen.findByText('Москва')).toBeOnTheScreen();
});

test('a failed refresh keeps the content and says when it was last updated', async () => {
  const { queryClient } = await renderWithProviders(<Regions />);
  const updatedAt = new Date(2026, 2, 8, 17, 5).getTime();

  await act(async () => {
    queryClient.setQueryData(['regions'], ['Москва'], { updatedAt });
    await queryClient.refetchQueries();
  });

  expect(await screen.findByText('Last updated 8 March 2026, 17:05')).toBeOnTheScreen();
  expect(screen.getByText('Москва')).toBeOnTheScreen();
});
