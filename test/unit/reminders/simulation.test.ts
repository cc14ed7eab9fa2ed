import { judgeTrace, type Verdict } from '../../simulation/judgeTrace';
import { runScenario } from '../../simulation/runScenario';
import type { Scenario } from '../../simulation/scenario';
import { Simulation } from '../../simulation/Simulation';
import type { Trace } from '../../simulation/trace';
import { COVERAGE_NOTICE } from '../../support/reminderHelpers';

const listViolations = ({ violations }: Verdict) =>
  Object.keys(violations).filter(name => violations[name] > 0);

const createScenario = (os, user, habit, fault): Scenario => ({
  os,
  user,
  habit,
  fault,
  hasPlan: true,
  seed: 1,
});

test.each([
  ['ios', 'a', 'every 3 days', 'outage'],
  ['ios', 'b', 'daily', 'failingCalls'],
  ['ios', 'c', 'never', 'none'],
  ['android', 'a', 'daily', 'revokedExactAlarms'],
  ['android', 'a', 'every 3 days', 'reboots'],
])(
  '14 days on %s break no promise (user %s, opened %s, fault %s)',
  async (os, user, habit, fault) => {
    const verdict = await runScenario(createScenario(os, user, habit, fault));
    expect(listViolations(verdict)).toEqual([]);
  },
);

describe('an untouched iPhone with a 5-minute task', () => {
  let trace: Trace;

  const judgeWith = (notifications: Trace['notifications']) =>
    listViolations(judgeTrace({ ...trace, notifications }, 'ios'));

  beforeAll(async () => {
    trace = await new Simulation(
      createScenario('ios', 'b', 'never', 'none'),
    ).recordTrace();
  });

  test('gets the rent reminder that the plain policy loses', () => {
    expect(judgeTrace(trace, 'ios')).toMatchObject({
      hasRentArrived: true,
      hasPlainRentArrived: false,
    });
  });

  test.each([
    [COVERAGE_NOTICE, 'lostUnannounced'],
    ['Rent', 'rentLost'],
  ])('without "%s" is judged as %s', (omittedTitle, violation) => {
    const notifications = trace.notifications.filter(
      ({ title }) => title !== omittedTitle,
    );
    expect(judgeWith(notifications)).toEqual([violation]);
  });

  test.each([
    ['a repeated notification', 'firedTwice', {}],
    ['a notification of no record', 'firedWithoutRecord', { title: 'Deleted' }],
  ])('with %s is judged as %s', (_, violation, fields) => {
    const extra = { ...trace.notifications[0], ...fields };
    expect(judgeWith([...trace.notifications, extra])).toEqual([violation]);
  });
});
