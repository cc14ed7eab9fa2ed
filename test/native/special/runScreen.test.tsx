import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { AppText } from '../../../src/components/Text/AppText';
import { pauseSession } from '../../../src/domain/special/session';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time/units';
import { ServicesContext } from '../../../src/hooks/useServices';
import {
  markSummarySeen,
  updateSession,
} from '../../../src/redux/thunks/sessions';
import { HistoryPage } from '../../../src/screens/Special/history/HistoryPage';
import { RunPage } from '../../../src/screens/Special/run/RunPage';
import { RunningStrip } from '../../../src/screens/Special/RunningStrip';
import type { TestApp } from '../../support/TestApp';
import { launchWithRun } from '../../unit/special/runHelpers';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Every text on a screen is an AppText, so its calls show what has re-rendered.
jest.mock('../../../src/components/Text/AppText', () => {
  const actual = jest.requireActual('../../../src/components/Text/AppText');
  return { ...actual, AppText: jest.fn(actual.AppText) };
});

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef<Record<string, undefined>>();

const RunScreen = () => <RunPage onClose={jest.fn()} onSelect={jest.fn()} />;

const renderRoute = async (app: TestApp, routeName: string) => {
  render(
    <ServicesContext value={app.phone.services}>
      <Provider store={app.store}>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator initialRouteName={routeName}>
            <Stack.Screen name="Run" component={RunScreen} />
            <Stack.Screen name="Strip" component={RunningStrip} />
            <Stack.Screen name="History" component={HistoryPage} />
          </Stack.Navigator>
        </NavigationContainer>
      </Provider>
    </ServicesContext>,
  );
  await act(() => app.waitUntilIdle());
};

const listTextsRenderedIn = async (app: TestApp, seconds: number) => {
  jest.mocked(AppText).mockClear();
  for (let index = 0; index < seconds; index += 1) {
    await act(() => app.advanceBy(SECOND_MS));
  }
  return jest.mocked(AppText).mock.calls.map(([props]) => props.children);
};

test('a tick re-renders only the dial, on a minute boundary too', async () => {
  const app = await launchWithRun();
  await app.advanceBy(58 * SECOND_MS);
  await renderRoute(app, 'Run');
  const texts = await listTextsRenderedIn(app, 2);
  expect(texts).toEqual(['Work', '24:01', '1/2', 'Work', '24:00', '1/2']);
});

test('a minute of ticks writes nothing to storage', async () => {
  const app = await launchWithRun();
  // The first minute boundary stores which reminders the start scheduled.
  await app.advanceBy(MINUTE_MS);
  await renderRoute(app, 'Run');
  const writeCount = app.storage.writtenKeys.length;
  expect(await listTextsRenderedIn(app, 61)).toContain('22:59');
  expect(app.storage.writtenKeys).toHaveLength(writeCount);
});

test('with the Run screen unfocused, a tick re-renders only the digits of the strip', async () => {
  const app = await launchWithRun();
  await renderRoute(app, 'Run');
  await act(async () => navigationRef.navigate('Strip'));
  expect(await listTextsRenderedIn(app, 2)).toEqual(['24:59', '24:58']);
});

test.each(['Run', 'Strip'])(
  '%s does not tick in the background',
  async routeName => {
    const app = await launchWithRun();
    await renderRoute(app, routeName);
    await act(() => app.sendToBackground());
    const startTimer = jest.spyOn(app.phone.clock, 'startTimer');
    expect(await listTextsRenderedIn(app, 61)).toEqual([]);
    expect(startTimer).not.toHaveBeenCalled();
  },
);

test('a paused run does not tick', async () => {
  const app = await launchWithRun();
  await renderRoute(app, 'Run');
  await act(() => app.dispatch(updateSession(pauseSession)));
  expect(await listTextsRenderedIn(app, 2)).toEqual([]);
});

test.each(['ios', 'android'])(
  'the last notification of a killed %s app opens the summary',
  async os => {
    const app = await launchWithRun({}, { os });
    app.killProcess();
    await app.advanceBy(HOUR_MS);
    // Android starts the app for each delivery.
    app.killProcess();
    await app.phone.tapNotification(app.phone.scheduler.fired.at(-1));
    expect(app.getState().app.pendingLink).toBe('tools/special/run');
    await renderRoute(app, 'Run');
    expect(screen.getByText('50 min')).toBeOnTheScreen();
  },
);

test('the strip offers the summary of a run that finished in an earlier process', async () => {
  const app = await launchWithRun();
  await app.advanceBy(HOUR_MS);
  await app.restartApp();
  await renderRoute(app, 'Strip');
  expect(screen.getByText('See summary')).toBeOnTheScreen();
});

describe('after a summary was seen and the app restarted', () => {
  const launchAfterSummary = async () => {
    const app = await launchWithRun();
    await app.advanceBy(HOUR_MS);
    await app.dispatch(markSummarySeen());
    await app.restartApp();
    return app;
  };

  test('the strip is gone', async () => {
    await renderRoute(await launchAfterSummary(), 'Strip');
    expect(screen.queryByText('See summary')).toBeNull();
  });

  test('the Run screen reads the summary from the history', async () => {
    await renderRoute(await launchAfterSummary(), 'Run');
    expect(screen.getByText('50 min')).toBeOnTheScreen();
  });
});

test('a history that cannot be read says so and loads on a retry', async () => {
  const app = await launchWithRun();
  await app.advanceBy(HOUR_MS);
  await app.restartApp();
  app.storage.failReads();
  await renderRoute(app, 'History');
  expect(screen.getByText('Could not read the history')).toBeOnTheScreen();

  app.storage.clearFailures();
  fireEvent.press(screen.getByText('Try again'));
  await act(() => app.waitUntilIdle());
  expect(screen.getByText('1 run')).toBeOnTheScreen();
});
