import { expect, test } from './support/fixtures';

test('acceptance check 7: badges days off, make-up days and toll-free days', async ({
  app,
  page,
}) => {
  await app.openLink('/tools/holidays/2027-10');
  const nationalDay = page.getByTestId('day-2027-10-01');
  await expect(nationalDay).toContainText('休');
  await expect(nationalDay.getByTestId('toll-free-icon')).toBeVisible();
  await expect(nationalDay).toHaveAccessibleName(/Day off.*toll-free/);
  await expect(page.getByTestId('day-2027-10-09')).toContainText('班');
  await expect(page.getByTestId('day-2027-10-09')).not.toHaveAccessibleName(
    /toll-free/,
  );
  await expect(page.getByTestId('day-2027-10-10')).not.toContainText(/休|班/);
});

test("a day's detail gives its period and the toll rule", async ({
  app,
  page,
}) => {
  await app.openLink('/tools/holidays/2027-02');
  await page.getByTestId('day-2027-02-08').click();
  for (const text of [
    'Spring Festival · Day off',
    '9 days',
    /Sun, Jan 31\sSun, Feb 14/,
    /7 seats or fewer.*exit/,
    /standing national rule/,
  ]) {
    await expect(app.getText(text)).toBeVisible();
  }
});

test('arrows and swipes cross a year, and "Today" returns', async ({
  app,
  page,
}) => {
  await app.openLink('/tools/holidays/2026-10');
  await app.pressButton('Next month');
  await app.swipeHorizontally(page.getByTestId('day-2026-11-13'), -120);
  await app.swipeHorizontally(page.getByTestId('day-2026-12-18'), -120);
  await app.swipeHorizontally(page.getByTestId('day-2027-01-22'), -120);
  await expect(app.getText('Feb 2027')).toBeVisible();
  await app.pressButton('Back to today');
  await expect(app.getText('Thu, Jan 7, 2027')).toBeVisible();
});

test('the year picker reaches an unpublished year, which says so', async ({
  app,
}) => {
  await app.openLink('/tools/holidays');
  await app.pressButton(/^Choose year and month/);
  await app.pressButton('Year: 2027');
  await app.chooseOption('2039');
  await app.chooseOption('Oct');
  await expect(app.getText('Oct 2039')).toBeVisible();
  await expect(
    app.getText('Schedule for this year not yet published'),
  ).toBeVisible();
});

for (const [month, message] of [
  ['2005-10', /^Holiday data begins in 2008/],
  ['2027-13', /not a valid date/],
  ['2101-01', /^Out of supported range/],
] as const) {
  test(`the link to ${month} explains itself`, async ({ app }) => {
    await app.openLink(`/tools/holidays/${month}`);
    await expect(app.getText(message)).toBeVisible();
  });
}

test('a festival added as a countdown marks its day', async ({ app, page }) => {
  await app.openLink('/tools/holidays/2027-09?day=15');
  await app.pressButton('Add as countdown');
  await app.pressButton('Save');
  await expect(page.getByTestId('day-2027-09-15')).toHaveAccessibleName(
    /Countdown/,
  );
  expect((await app.readBackup()).countdowns).toMatchObject([
    {
      title: 'Mid-Autumn Festival',
      targetDate: '2027-09-15',
      calendar: 'lunar',
    },
  ]);
});

test.describe('in Chinese', () => {
  test.use({ locale: 'zh-CN' });

  test('cells show the festival, solar term or lunar day', async ({
    app,
    page,
  }) => {
    await app.openLink('/tools/holidays/2027-02');
    await expect(page.getByTestId('day-2027-02-03')).toContainText('廿七');
    await expect(page.getByTestId('day-2027-02-04')).toContainText('立春');
    await expect(page.getByTestId('day-2027-02-05')).toContainText('除夕');
  });

  test('the leave planner offers each equally long break', async ({
    app,
    page,
  }) => {
    await app.openLink('/tools/leave');
    await app.pressButton('少请一天');
    const plan = page.getByRole('group', { name: '端午节' });
    await expect(plan).toContainText('6月5日 – 6月9日');
    await app.pressButton('端午节的下一个方案');
    await expect(plan).toContainText('6月9日 – 6月13日');
  });
});
