import type { Translate } from '../../../src/i18n/translator';
import type { AppDriver } from './AppDriver';

type Screen = {
  link: string;
  /** Navigates on from `link`. */
  navigate?: (app: AppDriver, t: Translate) => Promise<unknown>;
};

/** Every screen, reached from a link. Ids refer to the preview's sample data. */
export const SCREENS: Record<string, Screen> = {
  today: { link: '/today' },
  countdownEditor: {
    link: '/today',
    navigate: async (app, t) => {
      await app.pressButton(t('countdowns.add'));
      await app.pressButton(t('common.more'));
    },
  },
  review: { link: '/review' },
  reviewDetail: { link: '/review?id=vocabulary' },
  reviewSession: { link: '/review/due' },
  reviewEditor: {
    link: '/review',
    navigate: async (app, t) => {
      await app.pressButton(t('review.add'));
      await app.pressButton(t('common.more'));
    },
  },
  tasks: { link: '/tasks' },
  taskDetail: { link: '/tasks?id=medicine' },
  taskEditor: { link: '/tasks/new' },
  repeatEditor: { link: '/tasks/new?text=9点到18点每30分钟喝水' },
  tools: { link: '/tools' },
  plans: { link: '/tools/special' },
  planDetail: { link: '/tools/special/focus' },
  planEditor: {
    link: '/tools/special',
    navigate: (app, t) => app.pressButton(t('special.plans.add')),
  },
  run: {
    link: '/tools/special/focus',
    navigate: async (app, t) => {
      await app.pressButton(t('special.plans.start'));
      await app.preview.advance(564_000);
    },
  },
  history: { link: '/tools/special/history' },
  holidays: { link: '/tools/holidays/2027-02' },
  leavePlanner: { link: '/tools/leave' },
  span: { link: '/tools/span?from=2027-01-07&to=2027-02-06' },
  offset: { link: '/tools/offset?from=2027-01-07&days=-30' },
  age: { link: '/tools/age?birth=2000-01-20' },
  library: { link: '/tools/other' },
  essay: { link: '/tools/other/loushi-ming' },
  mine: { link: '/mine' },
  paywall: {
    link: '/mine',
    navigate: (app, t) => app.pressButton(t('vip.actions.purchase')),
  },
  checkup: { link: '/mine/checkup' },
  diagnostics: { link: '/mine/diagnostics' },
  privacy: { link: '/mine/privacy' },
  licences: { link: '/mine/licences' },
};

export const openScreen = async (
  app: AppDriver,
  screen: Screen,
  t: Translate,
) => {
  await app.openLink(screen.link, { os: 'android' });
  await screen.navigate?.(app, t);
  await app.preview.pending();
  await app.page.waitForLoadState('networkidle');
};
