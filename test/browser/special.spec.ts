import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/units';
import type { AppDriver } from './support/AppDriver';
import { expect, TABLET_VIEWPORT, test } from './support/fixtures';

const FOCUS_PLAN = {
  id: 'focus',
  name: 'Focus',
  workMin: 25,
  restMin: 5,
  cycles: 2,
};
const PIANO_PLAN = { ...FOCUS_PLAN, id: 'piano', name: 'Piano' };

const startFocusPlan = async (
  app: AppDriver,
  planFields = {},
  options = {},
) => {
  await app.openLink('/tools/special', options);
  await app.loadBackup({
    specialPlans: [{ ...FOCUS_PLAN, ...planFields }, PIANO_PLAN],
  });
  await app.pressButton('Start Focus');
};

const expectDial = (app: AppDriver, text: string) =>
  expect(app.page.getByRole('timer')).toHaveText(text, { useInnerText: true });

for (const [seconds, expectedDial] of [
  [0, 'Rest 00:30 1/2'],
  [60, 'Work 00:30 2/2'],
] as const) {
  test(`acceptance check 6: 90 s in the background from ${seconds} s in`, async ({
    app,
  }) => {
    await startFocusPlan(app, { workMin: 1, restMin: 1 });
    await app.preview.advance(seconds * SECOND_MS);
    await app.preview.setActive(false);
    await app.preview.advance(90 * SECOND_MS);
    await app.preview.setActive(true);

    await expectDial(app, expectedDial);
  });
}

test('a plan made from a preset shows its length and finishing time', async ({
  app,
}) => {
  await app.openLink('/tools/special');
  await app.pressButton('Add plan');
  await app.fillField('Name', 'Thesis');
  await app.chooseOption('50/10');
  await app.fillField('Cycles', '３');
  await expect(app.getText('10:50')).toBeVisible();
  await app.pressButton('Save');

  await expect(app.getText('2 h 50 min in total · Ends 10:50')).toBeVisible();
});

test('an edit out of range is refused beside its field', async ({ app }) => {
  await app.openLink('/tools/special');
  await app.loadBackup({ specialPlans: [FOCUS_PLAN] });
  await app.getText('Focus').click();
  await app.pressButton('Edit');
  await app.fillField('Work minutes', '181');
  await app.pressButton('Save');

  await expect(app.getText('Enter a number from 1 to 180')).toBeVisible();
  expect((await app.readBackup()).specialPlans).toEqual([FOCUS_PLAN]);
});

test('deleting a plan can be undone', async ({ app }) => {
  await app.openLink('/tools/special');
  await app.loadBackup({ specialPlans: [FOCUS_PLAN] });
  await app.getText('Focus').click();
  await app.pressButton('Delete');
  await expect(app.getText('No plans yet')).toBeVisible();
  await app.pressButton('Undo');

  await expect(app.getButton('Start Focus')).toBeVisible();
});

test('a paused run waits through a restart and resumes where it was', async ({
  app,
}) => {
  await startFocusPlan(app);
  await app.preview.advance(10 * MINUTE_MS);
  await app.pressButton('Pause');
  await app.preview.advance(60 * MINUTE_MS);
  await app.restartApp();
  await app.pressButton('Resume');
  await app.preview.advance(SECOND_MS);

  await expectDial(app, 'Work 14:59 1/2');
});

test('a double tap skips one phase', async ({ app }) => {
  await startFocusPlan(app);
  await app.getButton('Skip phase').dblclick();
  await app.preview.advance(SECOND_MS);

  await expectDial(app, 'Rest 04:59 1/2');
});

test('stop asks first, then shows the work done', async ({ app }) => {
  await startFocusPlan(app);
  await app.pressButton('Stop');
  await app.pressDialogButton('Keep going');
  await app.preview.advance(10 * MINUTE_MS);
  await app.pressButton('Stop');
  await app.pressDialogButton('Stop');

  await expect(app.getText('Stopped early')).toBeVisible();
  await expect(app.getText('10 min')).toBeVisible();
});

test('starting a second plan says which one is running', async ({ app }) => {
  await startFocusPlan(app);
  await expectDial(app, 'Work 25:00 1/2');
  await app.pressButton('Back');
  await app.pressButton('Start Piano');
  await expect(app.getText(/Finish or stop “Focus” first/)).toBeVisible();
  await app.pressButton('Open timer');

  await expectDial(app, 'Work 25:00 1/2');
});

test('the strip on another tab counts down and leads back to the run', async ({
  app,
}) => {
  const strip = app.getButton('Focus Work · 1/2 23:30');
  await startFocusPlan(app);
  await expectDial(app, 'Work 25:00 1/2');
  await app.openTab('Tasks');
  await app.preview.advance(90 * SECOND_MS);
  await strip.click();

  await expectDial(app, 'Work 23:30 1/2');
  await expect(strip).toBeHidden();
});

test('the strip offers a summary until it has been seen', async ({ app }) => {
  await startFocusPlan(app);
  await expectDial(app, 'Work 25:00 1/2');
  await app.openLink('/tasks', { now: '2027-01-07T10:30:00+08:00' });
  await app.pressButton(/See summary/);
  await expect(app.getText('50 min')).toBeVisible();
  await app.pressButton('Done');

  await expect(app.getButton('Start Focus')).toBeVisible();
  await expect(app.getButton(/See summary/)).toBeHidden();
});

test('a hidden summary stays hidden after a restart', async ({ app }) => {
  await startFocusPlan(app);
  await app.openTab('Tasks');
  await app.preview.advance(60 * MINUTE_MS);
  await app.pressButton('Hide summary');
  await app.restartApp();

  await expect(app.getButton('Add task')).toBeVisible();
  await expect(app.getButton(/See summary/)).toBeHidden();
});

test('a phase notification opens the run', async ({ app }) => {
  await startFocusPlan(app);
  await expectDial(app, 'Work 25:00 1/2');
  await app.openTab('Tasks');
  await app.preview.advance(25 * MINUTE_MS);
  await app.getSystemBanner().getByText('Rest for 5 min (1/2)').click();

  await expectDial(app, 'Rest 05:00 1/2');
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET_VIEWPORT });

  test('the history counts a run across midnight on both days', async ({
    app,
    page,
  }) => {
    await startFocusPlan(app, {}, { now: '2027-01-06T23:50:00+08:00' });
    await app.preview.advance(55 * MINUTE_MS);
    await app.pressButton('History');

    await expect(page.getByLabel('Wed, Jan 6: 10 min')).toBeVisible();
    await expect(page.getByLabel('Thu, Jan 7: 40 min')).toBeVisible();
    await expect(app.getText('2 days')).toBeVisible();
    await expect(app.getButton('Start Focus')).toBeVisible();
  });
});
