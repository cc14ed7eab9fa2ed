import { HOUR_MS } from '../../src/domain/time/units';
import { expect, test } from './support/fixtures';

const EXAM = {
  id: 'exam',
  title: 'Exam',
  targetDate: '2027-01-17',
  repeatYearly: false,
  createdAt: '2027-01-01T08:00:00+08:00',
};

test('acceptance check 1: a new countdown drops by one at midnight', async ({
  app,
}) => {
  await app.open('/today');
  await app.pressButton('Add countdown');
  await app.fillField('Title', 'Exam');
  await app.pickValue('Target date', '2027-01-17');
  await app.pressButton('Save');
  await expect(app.getText('Exam – 10 days')).toBeVisible();

  await app.restart();
  await app.preview.advance(16 * HOUR_MS);
  await expect(app.getText('Exam – 9 days')).toBeVisible();
});

test('an empty editor saves nothing and marks both fields', async ({ app }) => {
  await app.open('/today');
  await app.pressButton('Add your first');
  await app.pressButton('Save');
  await expect(app.getText('This is required')).toHaveCount(2);
  expect((await app.readBackup()).countdowns).toEqual([]);
});

test('"Repeat yearly" rolls a passed countdown to next year', async ({
  app,
}) => {
  await app.open('/today');
  await app.loadBackup({ countdowns: [{ ...EXAM, targetDate: '2027-01-05' }] });
  await app.getText('Exam – 2 days ago').click();
  await app.toggleSwitch('Repeat yearly');
  await app.pressButton('Save');
  await expect(app.getText('Exam – 363 days')).toBeVisible();
});

test('a long press deletes after a confirmation, with Undo', async ({
  app,
}) => {
  await app.open('/today');
  await app.loadBackup({ countdowns: [EXAM] });
  await app.getText('Exam – 10 days').click({ delay: 900 });
  await app.pressDialogButton('Delete');
  await expect(app.getText('No countdowns yet')).toBeVisible();
  await app.pressButton('Undo');
  await expect(app.getText('Exam – 10 days')).toBeVisible();
});

test('deleting from an edited draft closes the editor', async ({ app }) => {
  await app.open('/today');
  await app.loadBackup({ countdowns: [EXAM] });
  await app.getText('Exam – 10 days').click();
  await app.fillField('Title', 'Changed');
  await app.pressButton('Delete');
  await app.pressDialogButton('Delete');
  await expect(app.getButton('Save')).toHaveCount(0);
  await expect(app.getText('No countdowns yet')).toBeVisible();
});

test.describe('in Chinese', () => {
  test.use({ locale: 'zh-CN' });

  test('a leap-month countdown with a notice survives export and import', async ({
    app,
    page,
  }) => {
    await app.open('/today');
    await app.pressButton('添加倒数日');
    await app.fillField('标题', '宝宝生日');
    await app.pressButton('更多');
    await app.toggleSwitch('按农历');
    await app.pressButton('目标日期');
    for (const option of ['2020', '闰四月', '初十']) {
      await app.chooseOption(option);
    }
    await page.getByRole('checkbox', { name: '提前 3 天' }).click();
    await app.pressButton('保存');
    await expect(app.getText('宝宝生日 – 还有 128 天')).toBeVisible();

    const backupText = await app.preview.dump();
    await app.loadBackup({});
    await app.preview.load(backupText);
    await expect(
      app.getText('2027年5月15日 周六 · 每年 · 农历闰四月初十'),
    ).toBeVisible();
    const [notice] = await app.preview.pending();
    expect(new Date(notice.fireAt)).toEqual(
      new Date('2027-05-12T09:00:00+08:00'),
    );
  });
});
