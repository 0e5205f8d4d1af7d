export { createProblem, type FakeRequest, type FakeResponse, installFakeApi } from './fakeApi';
export { pressButton, pressControl, typeText } from './interactions';
export { createProviders, renderScreens, renderWithProviders } from './render';
export { TEST_API_URL, TEST_TOKEN, TEST_USER } from './testSession';
