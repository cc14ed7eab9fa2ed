import { DAY_MS } from '../../src/domain/time/units';
import { formatLocalTime } from '../support/time';
import { expect, test } from './support/fixtures';

const listTimes = reminders =>
  reminders.map(({ fireAt }) => formatLocalTime(fireAt));

const startNewTask = async (app, title: string) => {
  await app.openLink('/tasks');
  await app.pressButton('Add task');
  await app.fillField('Title', title);
};

test('acceptance check 4: a repeat reminds on its grid up to its end', async ({
  app,
}) => {
  await startNewTask(app, 'Stretch');
  await app.chooseOption('Repeat');
  await app.fillField('Every', '2');
  await app.pickValue('Start time', '09:00');
  await app.toggleSwitch('Set an end');
  await app.pickValue('End time', '15:00');
  await app.pressButton('Save');
  await expect(app.getButton(/^Stretch/)).toBeVisible();

  await app.preview.advance(DAY_MS);

  expect(listTimes(await app.preview.fired())).toEqual([
    '2027-01-07 09:00',
    '2027-01-07 11:00',
    '2027-01-07 13:00',
    '2027-01-07 15:00',
  ]);
  expect(await app.preview.pending()).toEqual([]);
});

test('acceptance check 5: a past time is refused and nothing is saved', async ({
  app,
}) => {
  await startNewTask(app, 'Too late');
  await app.pickValue('Reminder date', '2027-01-06');
  await app.pressButton('Save');

  await expect(app.getText('Choose a future time')).toBeInViewport();
  expect((await app.readBackup()).tasks).toEqual([]);
});

test('a one-off made with a time chip survives a restart', async ({ app }) => {
  await startNewTask(app, 'Parcel');
  await app.pressButton('In 30 min');
  await app.pressButton('Save');
  await expect(app.getButton(/^Parcel/)).toBeVisible();

  await app.restartApp();

  await expect(app.getButton(/^Parcel.*Today 08:30/)).toBeVisible();
  expect(await app.listPendingTimes()).toEqual(['2027-01-07 08:30']);
});

test('closing an editor with typed text asks first', async ({ app }) => {
  await startNewTask(app, 'Half-written');
  await app.pressButton('Close');
  await app.pressButton('Keep editing');
  await expect(app.getField('Title')).toHaveValue('Half-written');

  await app.pressButton('Close');
  await app.pressButton('Discard');
  await expect(app.getButton('Save')).toBeHidden();
});

test('an error scrolls into view on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startNewTask(app, '');
  await app.chooseOption('Repeat');
  await app.pressButton('More');
  await app.toggleSwitch('Keep reminding');
  await app.pressButton('Save');

  await expect(app.getText('This is required')).toBeInViewport();
});

test('a time typed in the title can be applied with one tap', async ({
  app,
}) => {
  await startNewTask(app, 'call Mum on Friday at 6pm');
  await app.pressButton('Use Tomorrow 18:00');

  await expect(app.getField('Title')).toHaveValue('call Mum');
  await expect(app.getButton('Reminder time: 18:00')).toBeVisible();
});

test('"More" scrolls its choices into view', async ({ app, page }) => {
  await startNewTask(app, 'Clock in');
  await app.chooseOption('Repeat');
  await app.pressButton('More');

  await expect(page.getByRole('radio', { name: 'Monthly' })).toBeInViewport();
});

test('scrolling to a field leaves the sheet in place', async ({ app }) => {
  await startNewTask(app, 'Parcel');
  await app.getButton('Save').hover();
  const expectedBox = await app.getButton('Save').boundingBox();

  await app.getField('Note').evaluate(element => element.scrollIntoView());

  expect(await app.getButton('Save').boundingBox()).toEqual(expectedBox);
});

test('a sentence that holds only a time keeps it and asks for a title', async ({
  app,
}) => {
  await app.openLink('/tasks/new?text=tomorrow at 3pm');
  await app.pressButton('Save');

  await expect(app.getText('This is required')).toBeVisible();
  await expect(app.getButton('Reminder time: 15:00')).toBeVisible();
  expect((await app.readBackup()).tasks).toEqual([]);
});

test.describe('in Chinese', () => {
  test.use({ locale: 'zh-CN' });

  test('a link fills the editor from a sentence and waits for Save', async ({
    app,
  }) => {
    await app.openLink('/tasks/new?text=明天下午3点开会');
    await expect(app.getField('标题')).toHaveValue('开会');
    expect(await app.preview.pending()).toEqual([]);

    await app.pressButton('保存');

    await expect(app.getButton(/^开会.*明天 15:00/)).toBeVisible();
  });

  test('a sentence without a time leaves the time unset', async ({ app }) => {
    await app.openLink('/tasks/new?text=买3斤苹果');
    await app.pressButton('保存');

    await expect(app.getField('标题')).toHaveValue('买3斤苹果');
    await expect(app.getText('请选择时间')).toBeVisible();
  });
});
