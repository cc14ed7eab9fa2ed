import type { Locator } from '@playwright/test';
import { HOUR_MS } from '../../src/domain/time/units';
import type { AppDriver } from './support/AppDriver';
import { expect, TABLET_VIEWPORT, test } from './support/fixtures';
import { RENT_TASK } from './support/taskRecords';

const RENT_OCCURRENCE = /^Today 09:00/;

const pressRentNotification = async (app: AppDriver) => {
  await app.preview.advance(HOUR_MS);
  await app.pressNotification(/^Rent/);
};

const getSelectedTab = ({ page }: AppDriver) =>
  page.getByRole('tab', { selected: true });

const expectAbove = (upper: Locator, lower: Locator) =>
  expect(async () => {
    const upperBox = await upper.boundingBox();
    const lowerBox = await lower.boundingBox();
    expect(upperBox.y + upperBox.height).toBeLessThan(lowerBox.y);
  }).toPass();

test.beforeEach(async ({ app }) => {
  await app.openLink('/today');
  await app.loadBackup({
    tasks: [RENT_TASK],
    memoryItems: [
      {
        id: 'essay',
        title: '陋室铭',
        startAt: '2027-01-07T07:00:00+08:00',
        articleId: 'loushi-ming',
      },
    ],
    specialPlans: [
      { id: 'focus', name: 'Focus', workMin: 25, restMin: 5, cycles: 2 },
    ],
  });
});

test.describe('Back after a jump to another tab', () => {
  for (const name of [/^Rent/, /^陋室铭/, /^Open calendar/]) {
    test(`returns from ${name} to Today`, async ({ app }) => {
      await app.pressButton(name);
      await app.pressButton('Back');

      await expect(getSelectedTab(app)).toHaveText('Today');
    });
  }

  test('leaves the other tab on its list', async ({ app }) => {
    await app.pressButton(/^Rent/);
    await app.pressButton('Back');
    await app.openTab('Tasks');

    await expect(app.getButton('Add task')).toBeVisible();
  });

  test('returns from an essay to its review item', async ({ app }) => {
    await app.pressButton(/^陋室铭/);
    await app.pressButton('Read the essay');
    await expect(app.getText('Appreciation')).toBeVisible();
    await app.pressButton('Back');

    await expect(app.getButton('Read the essay')).toBeVisible();
  });
});

test.describe('a tapped notification', () => {
  test('closes an open dialog', async ({ app, page }) => {
    await app.openTab('Mine');
    await app.pressButton('Wipe all data');
    await pressRentNotification(app);

    await expect(app.getButton(RENT_OCCURRENCE)).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('opens its task once a draft is discarded', async ({ app }) => {
    await app.pressButton('Add countdown');
    await app.fillField('Title', 'Half-written');
    await pressRentNotification(app);
    await app.pressDialogButton('Discard');

    await expect(app.getButton(RENT_OCCURRENCE)).toBeVisible();
  });

  test('keeps a draft that waits under the paywall', async ({ app }) => {
    await app.openLink('/tools/special');
    await app.pressButton('Add plan');
    await app.fillField('Name', 'Piano');
    await app.pressButton('Save');
    await pressRentNotification(app);
    await app.pressDialogButton('Keep editing');
    await app.pressButton('Subscribe');

    await expect(app.getButton('Start Piano')).toBeVisible();
  });

  test('keeps the text in quick add', async ({ app }) => {
    await app.openTab('Tasks');
    await app.fillField('Quick add', 'Half-written');
    await pressRentNotification(app);
    await app.pressButton('Back');

    await expect(app.getField('Quick add')).toHaveValue('Half-written');
  });
});

test('pressing the selected tab closes a linked detail', async ({ app }) => {
  await app.openLink('/tasks?id=rent');
  await app.openTab('Tasks');

  await expect(app.getButton('Add task')).toBeVisible();
});

test('an import that removes an open task shows the list', async ({ app }) => {
  await app.openTab('Tasks');
  await app.pressButton(/^Rent/);
  await app.loadBackup({});

  await expect(app.getText('No tasks yet')).toBeVisible();
});

test('Undo works from another tab', async ({ app }) => {
  await app.pressButton('Complete Rent');
  await app.openTab('Tools');
  await app.pressButton('Undo');
  await app.openTab('Tasks');

  await expect(app.getButton('Complete Rent')).toBeVisible();
});

test('a toast clears the strip of a running plan', async ({ app }) => {
  await app.openLink('/tools/special');
  await app.pressButton('Start Focus');
  await app.openTab('Tasks');
  await app.pressButton('Complete Rent');

  await expectAbove(app.page.getByRole('status'), app.getButton(/^Focus/));
});

test('a toast clears the answer buttons of a review', async ({ app }) => {
  await app.pressButton('Complete Rent');
  await app.openTab('Review');
  await app.pressButton('Review in one go');

  await expectAbove(app.page.getByRole('status'), app.getButton('Forgot'));
});

test("a page's last control scrolls clear of a toast", async ({
  app,
  page,
}) => {
  await app.pressButton('Complete Rent');
  await app.openTab('Mine');
  const lastControl = app.getButton('Wipe all data');
  await lastControl.evaluate(element => element.scrollIntoView());
  await app.getButton('Undo').hover();

  await expectAbove(lastControl, page.getByRole('status'));
});

test('a search survives a rotation while an essay is open', async ({
  app,
  page,
  viewport,
}) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await app.openLink('/tools/other');
  await app.fillField('Search', '陋室');
  await app.pressButton(/^陋室铭/);
  await page.setViewportSize(viewport);
  await expect(app.getField('Search')).toBeHidden();
  await app.pressButton('Back');

  await expect(app.getField('Search')).toHaveValue('陋室');
});

test('a phone in landscape gets a low tab bar', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByRole('tablist')).toHaveCSS('height', '44px');
});
