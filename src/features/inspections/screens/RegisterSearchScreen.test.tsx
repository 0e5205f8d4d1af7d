import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createProblem,
  installFakeApi,
  pressButton,
  pressControl,
  renderWithProviders,
} from '@/testing';
import { TEST_COVERAGE, createPageResponse } from '@/testing/testInspections';

import { InspectionPlanScreen } from './InspectionPlanScreen';
import { RegisterSearchScreen } from './RegisterSearchScreen';

type Handlers = NonNullable<Parameters<typeof installFakeApi>[0]>;

async function renderSearch(handlers: Handlers, element = <RegisterSearchScreen />) {
  const api = installFakeApi({
    'GET /inspections/coverage': () => ({ data: TEST_COVERAGE }),
    ...handlers,
  });
  await renderWithProviders(element);
  await screen.findByText(/^Register updated/);
  return api;
}

function submitSearch(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
}

const echoQuery: Handlers = {
  'GET /inspections': ({ query }) =>
    createPageResponse([`Found ${query.query} in ${query.region}`]),
};

test('typing searches after a pause', async () => {
  await renderSearch(echoQuery);

  fireEvent.changeText(screen.getByRole('searchbox'), ' заря\u0000 ');

  expect(await screen.findByText(/^Found заря in/)).toBeVisible();
});

test('a slow earlier response does not replace a later one', async () => {
  let releaseResponse: (() => void) | undefined;
  await renderSearch({
    'GET /inspections': async ({ query }) => {
      if (query.query === 'slow') {
        await new Promise<void>((resolve) => (releaseResponse = resolve));
      }
      return createPageResponse([`Found ${query.query}`]);
    },
  });
  submitSearch('slow');
  await waitFor(() => expect(releaseResponse).toBeDefined());
  submitSearch('fast');
  await screen.findByText('Found fast');

  await act(async () => releaseResponse?.());

  expect(screen.getByText(/^Found/)).toHaveTextContent('Found fast');
});

test('a chosen region narrows the search', async () => {
  await renderSearch(echoQuery);

  await pressButton('Region');
  await pressControl('radio', 'Камчатский край');

  expect(await screen.findByText(/in Камчатский край$/)).toBeVisible();
});

test('a submitted search can be repeated from the recent searches', async () => {
  await renderSearch(echoQuery);
  submitSearch('заря');
  fireEvent.changeText(screen.getByRole('searchbox'), '');

  await pressButton('заря');

  expect(await screen.findByText(/^Found заря in/)).toBeVisible();
});

test('Show more appends the next page', async () => {
  await renderSearch({
    'GET /inspections': ({ query }) =>
      createPageResponse([`Page ${query.page}`], Number(query.page), query.page === '1'),
  });

  await pressButton('Show more');

  await screen.findByText('Page 2');
  expect(screen.getByText('Page 1')).toBeVisible();
});

test('a legal form alone asks for a name', async () => {
  await renderSearch({ 'GET /inspections': () => createProblem(422, 'query_needs_name') });

  expect(await screen.findByRole('heading', { name: 'Add the name' })).toBeVisible();
});

test('a search with no network and no cache says "No connection"', async () => {
  await renderSearch({});

  expect(await screen.findByRole('heading', { name: 'No connection' })).toBeVisible();
});

test('an empty plan of a year that is not loaded says so', async () => {
  await renderSearch(
    { 'GET /inspections/plan': () => createPageResponse([]) },
    <InspectionPlanScreen />,
  );

  expect(await screen.findByText(/^The plan for \d{4} has not been loaded$/)).toBeVisible();
});
