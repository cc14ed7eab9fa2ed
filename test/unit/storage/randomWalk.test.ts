import { SimulatedScheduler } from '../../../dev/standIns/SimulatedScheduler';
import { runRandomWalk } from '../../randomWalk/runRandomWalk';
import { MemoryStorage } from '../../support/MemoryStorage';

const ACTION_COUNT = 200;

afterEach(() => jest.restoreAllMocks());

test.each([0, 1])(
  'random walk %i loses no confirmed save and keeps the reminders right',
  async seed => {
    const { violation, counts } = await runRandomWalk(seed, ACTION_COUNT);
    expect(violation).toBeNull();
    expect(counts.confirmed).toBeGreaterThan(ACTION_COUNT / 2);
  },
);

test('the walk detects storage that ignores deletions', async () => {
  jest.spyOn(MemoryStorage.prototype, 'removeMany').mockResolvedValue();
  const { violation } = await runRandomWalk(0, ACTION_COUNT);
  expect(violation).toContain('expected undefined');
});

test('the walk detects a scheduler that ignores cancellations', async () => {
  jest.spyOn(SimulatedScheduler.prototype, 'cancel').mockResolvedValue();
  const { violation } = await runRandomWalk(0, ACTION_COUNT);
  expect(violation).toContain('assertReminders');
});
