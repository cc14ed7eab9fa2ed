import { getTranslator } from '../../src/i18n/translator';
import { expect, test } from './support/fixtures';

const LANGUAGE_CASES = [
  {
    language: 'en',
    locale: 'en-US',
    makeUpSunday: 'Sun, Jan 31 07:30',
    leapDateOptions: ['2020', 'Leap month 4', '10'],
    leapCountdownDetail:
      'Sat, May 15, 2027 · Yearly · Lunar: Leap month 4, day 10',
    springBreak: 'Jan 30 – Feb 13',
    sentence: 'clock in every workday at 7:30am',
    sentenceTitle: /^clock in/,
  },
  {
    language: 'zh',
    locale: 'zh-CN',
    makeUpSunday: '1月31日 周日 07:30',
    leapDateOptions: ['2020', '闰四月', '初十'],
    leapCountdownDetail: '2027年5月15日 周六 · 每年 · 农历闰四月初十',
    springBreak: '1月30日 – 2月13日',
    sentence: '工作日早上7点半打卡',
    sentenceTitle: /^打卡/,
  },
] as const;

for (const { language, locale, ...texts } of LANGUAGE_CASES) {
  const t = getTranslator(language);

  test.describe(locale, () => {
    test.use({ locale });

    test('a workday repeat rings on make-up days after export and import', async ({
      app,
      page,
    }) => {
      const label = t('tasks.editor.start');
      await app.openLink('/tasks/new');
      await app.fillField(t('common.title'), 'Work');
      await app.chooseOption(t('tasks.editor.repeat'));
      await app.pickValue(t('common.dateOf', { label }), '2027-01-29');
      await app.pickValue(t('common.timeOf', { label }), '07:30');
      await app.pressButton(t('common.more'));
      await app.chooseOption(t('tasks.editor.repeatKinds.workdays'));
      await expect(page.getByTestId('schedule-preview')).toContainText(
        texts.makeUpSunday,
      );
      await app.pressButton(t('common.save'));
      await app.reimportBackup();

      expect((await app.listPendingTimes()).slice(0, 8)).toEqual(
        '01-29 01-31 02-01 02-02 02-03 02-04 02-14 02-15'
          .split(' ')
          .map(date => `2027-${date} 07:30`),
      );
    });

    test('a leap-month countdown with a notice survives export and import', async ({
      app,
      page,
    }) => {
      await app.openLink('/today');
      await app.pressButton(t('countdowns.add'));
      await app.fillField(t('common.title'), 'Birthday');
      await app.pressButton(t('common.more'));
      await app.toggleSwitch(t('countdowns.editor.lunar'));
      await app.pressButton(t('countdowns.editor.targetDate'));
      for (const option of texts.leapDateOptions) {
        await app.chooseOption(option);
      }
      const name = t('countdowns.editor.daysBefore', { count: 3 });
      await page.getByRole('checkbox', { name }).click();
      await app.pressButton(t('common.save'));
      await app.reimportBackup();

      await expect(app.getText(texts.leapCountdownDetail)).toBeVisible();
      expect((await app.listPendingTimes())[0]).toBe('2027-05-12 09:00');
    });

    test('make-up day and toll notices survive export and import', async ({
      app,
    }) => {
      await app.openLink('/tools/holidays');
      await app.toggleSwitch(t('mine.switches.makeUpDayNoticeOn.label'));
      await app.toggleSwitch(t('mine.switches.tollFreeNoticeOn.label'));
      await app.reimportBackup();

      expect((await app.listPendingTimes()).slice(0, 3)).toEqual([
        '2027-01-30 20:00',
        '2027-02-04 09:00',
        '2027-02-12 09:00',
      ]);
    });

    test('the leave planner turns 5 days into 15 at Spring Festival', async ({
      app,
      page,
    }) => {
      await app.openLink('/tools/leave');
      await app.pressButton(t('calculators.leave.more'));
      await app.pressButton(t('calculators.leave.more'));
      const plan = page.getByRole('group', {
        name: t('calendar.holidays.springFestival'),
      });
      const getDays = (name: string) => plan.getByRole('img', { name });

      await expect(plan).toContainText(
        t('calculators.leave.breakLength', { count: 15 }),
      );
      await expect(plan).toContainText(texts.springBreak);
      await expect(getDays(t('calculators.leave.leaveDay'))).toHaveCount(5);
      await expect(getDays(t('calendar.tollFree.dayLabel'))).toHaveCount(9);
    });

    test('a task from quick add survives export and import', async ({
      app,
    }) => {
      await app.openLink('/tasks', { now: '2027-02-04T07:00:00+08:00' });
      await app.fillField(t('tasks.quickAdd.label'), texts.sentence);
      await app.pressButton(t('tasks.quickAdd.submit'));
      await app.pressButton(t('common.save'));
      await app.reimportBackup();

      await expect(app.getButton(texts.sentenceTitle)).toBeVisible();
      expect((await app.listPendingTimes()).slice(0, 2)).toEqual([
        '2027-02-04 07:30',
        '2027-02-14 07:30',
      ]);
    });
  });
}
