import { createTime } from '../support/time';
import { clearStoredData, startApp } from './support/startApp';

jest.mock('../../src/screens/Tools/components/ToolList', () => ({
  ToolList: () => {
    throw new Error('Simulated render failure');
  },
}));

const { now } = createTime();

const pressElement = (element: unknown) =>
  require('@testing-library/react-native/pure').fireEventAsync.press(element);

beforeEach(clearStoredData);
afterEach(() => jest.restoreAllMocks());

it('offers a way back to Today after a screen crashes', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const screen = await (await startApp('ios', { now })).renderApp();
  await pressElement(screen.getByRole('tab', { name: 'Tools' }));
  expect(screen.getByText('This screen stopped working')).toBeTruthy();

  await pressElement(screen.getByRole('button', { name: 'Back to Today' }));

  expect(
    screen.getByRole('tab', { name: 'Today', selected: true }),
  ).toBeTruthy();
});
