import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

/** The element that holds `label` and its value. */
const getLabelledValue = (app: AppDriver, label: string) =>
  app.getText(label).locator('..');

test('the span counts the end date on request', async ({ app }) => {
  await app.openLink('/tools/span?from=2026-09-28&to=2026-10-12');
  await expect(app.getText('14 days')).toBeVisible();
  await expect(getLabelledValue(app, 'Working days')).toHaveText(/\D6$/);
  await app.toggleSwitch('Include end date');
  await expect(app.getText('2 weeks 1 day')).toBeVisible();
  await expect(getLabelledValue(app, 'Working days')).toHaveText(/\D7$/);
});

test('an empty span has no working days', async ({ app, page }) => {
  await app.openLink('/tools/span?from=2027-01-07&to=2027-01-07');

  await expect(page.getByText('Working days0')).toBeVisible();
});

test('the span swaps reversed dates and says so', async ({ app }) => {
  await app.openLink('/tools/span');
  await app.pickValue('End date', '2026-12-28');
  await expect(app.getText('10 days')).toBeVisible();
  await expect(app.getText(/the two were swapped/)).toBeVisible();
});

test('the span counts unpublished weekdays separately', async ({ app }) => {
  await app.openLink('/tools/span?from=2027-01-07&to=2090-01-01');
  await expect(app.getText('Working days')).toBeVisible();
  await expect(app.getText(/^Plain weekdays after/)).toBeVisible();
});

test('the offset counts backwards from a link', async ({ app }) => {
  await app.openLink('/tools/offset?from=2027-01-07&days=-30');
  await expect(app.getText('Dec 8, 2026')).toBeVisible();
  await expect(app.getText('Tuesday')).toBeVisible();
});

test('the offset counts working days across a holiday', async ({ app }) => {
  await app.openLink('/tools/offset?from=2027-02-04');
  await app.fillField('Number of days', '１');
  await app.chooseOption('Working days');
  await expect(app.getText('Feb 14, 2027')).toBeVisible();
});

test('acceptance check 8: describes a birth on 2000-01-20', async ({ app }) => {
  await app.openLink('/tools/age');
  await app.pressButton('Birth date');
  await app.pressButton('Later years');
  for (const option of ['2000', 'Jan', '20']) {
    await app.chooseOption(option);
  }
  for (const text of [
    'Rabbit',
    'Aquarius',
    'Month 12, day 14, 1999',
    'in 13 days',
    'in 14 days',
  ]) {
    await expect(app.getText(text)).toBeVisible();
  }
});

test('an age result is shared as text', async ({ app }) => {
  await app.openLink('/tools/age?birth=2000-01-20');
  await app.pressButton('Share');
  await expect(app.getSystemBanner()).toContainText('Nominal age (虚岁): 28');
});

test('a lunar birthday becomes a countdown', async ({ app }) => {
  await app.openLink('/tools/age?birth=2000-01-20');
  await app.pressButton('Add as countdown: Next lunar birthday');
  await app.pressButton('Save');
  await app.openTab('Today');
  await expect(app.getText('Lunar birthday – 14 days')).toBeVisible();
});

for (const [link, message] of [
  ['span?from=2027-02-30&to=2027-03-01', 'That is not a valid date'],
  ['offset?days=99999999999', 'Out of supported range'],
  ['age?birth=1899-12-31', 'Out of supported range'],
  ['age?birth=2027-01-08', 'A birth date cannot be in the future'],
  [
    'age?birth=2020-04-30&lunar=1&leap=1',
    'Leap month 4, day 30, 2020 does not exist',
  ],
]) {
  test(`the link ${link} gets its own message`, async ({ app, page }) => {
    await app.openLink(`/tools/${link}`);
    await expect(page.getByRole('alert')).toContainText(message);
  });
}

test.describe('in Chinese', () => {
  test.use({ locale: 'zh-CN' });

  test('the lunar picker offers the 30th of the 2nd month', async ({ app }) => {
    await app.openLink('/tools/age');
    await app.toggleSwitch('农历日期');
    await app.pressButton('出生日期');
    for (const option of ['1990', '二月', '三十']) {
      await app.chooseOption(option);
    }
    await expect(app.getText('1990年3月26日 周一')).toBeVisible();
  });
});
