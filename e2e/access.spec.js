import AxeBuilder from '@axe-core/playwright';
import { woodlandTrail } from '@/src/engine/templates/woodlandTrail';
import { packRecords, templateGear } from '@/test/records';
import {
  button,
  compartmentOf,
  expectFigures,
  field,
  openTab,
  openWith,
  press,
} from './support/app';
import { chip, dragTo, finger, setTextScale, zone } from './support/pointers';
import { expect, test } from './support/test';

const WOODLAND = packRecords(templateGear(woodlandTrail), { goalBaseGrams: 6000 });
const TENT = packRecords([{ name: 'Tent', grams: 1000 }]);

const pressing =
  (...names) =>
  async (page) => {
    for (const name of names) await press(page, name);
  };

const VIEWS = {
  'first launch': ['/', {}],
  packs: ['/', WOODLAND],
  'pack menu': ['/', WOODLAND, pressing(/^More/)],
  rename: ['/', WOODLAND, pressing(/^More/, 'Rename')],
  'delete question': ['/', WOODLAND, pressing(/^More/, 'Delete')],
  'new pack': ['/new-pack', {}],
  bench: ['/pack/p', WOODLAND],
  'bench after a move': ['/pack/p', WOODLAND, pressing('Move +4')],
  'bench at the end': ['/pack/p', WOODLAND, (page) => page.getByTestId('view-end').click()],
  'bench with a warning': [
    '/pack/p',
    packRecords([{ name: 'Tent', grams: 1000, compartment: 'FrontOuter', pinned: true }]),
  ],
  'empty bench': ['/pack/p', packRecords([])],
  'why sheet': ['/pack/p', WOODLAND, pressing(/Why this score/)],
  'plan sheet': ['/pack/p', WOODLAND, pressing(/^Suggested/)],
  'pack item sheet': ['/pack/p', WOODLAND, pressing(/^Tent, /)],
  breakdown: ['/pack/p', WOODLAND, (page) => openTab(page, 'Breakdown')],
  'goal editor': ['/pack/p/breakdown', WOODLAND, pressing('Edit goal')],
  checklist: ['/pack/p/checklist', WOODLAND],
  share: ['/pack/p/share', WOODLAND],
  'add gear': ['/add-gear/p', { ...WOODLAND, packEntries: WOODLAND.packEntries.slice(1) }],
  gear: ['/', WOODLAND, pressing('Gear')],
  'choose a pack': ['/gear', WOODLAND, pressing('Add Fleece to a pack')],
  'item editor': ['/item/i0', WOODLAND, (page) => field(page, 'Grams').fill('1.5')],
  'new item': ['/new-item', {}],
  settings: ['/settings', {}],
  missing: ['/nowhere', {}],
};

const smallTargets = (page) =>
  page.evaluate(() =>
    [
      ...document.querySelectorAll(
        'button, input, textarea, [role=radio], [role=checkbox], [role=tab]',
      ),
    ]
      .filter(
        (target) =>
          target.checkVisibility() && Math.min(target.offsetWidth, target.offsetHeight) < 44,
      )
      .map((target) => target.ariaLabel),
  );

for (const [name, [path, records, reach]] of Object.entries(VIEWS)) {
  test(`${name}: axe finds nothing in light or dark, and every target is 44 points`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await openWith(page, records, path);
    await reach?.(page);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(violations.map(({ id, nodes }) => `${colorScheme} ${id}: ${nodes[0].html}`)).toEqual(
        [],
      );
    }
    expect(await smallTargets(page)).toEqual([]);
  });
}

async function tabTo(page, target) {
  for (let presses = 0; presses < 20; presses += 1) {
    await page.keyboard.press('Tab');
    if (await target.evaluate((element) => element === document.activeElement)) return;
  }
  throw new Error('The Tab key never got there');
}

test('a keyboard makes a move, and focus comes back to the chip', async ({ page }) => {
  await openWith(page, TENT);
  await tabTo(page, chip(page, 'e0'));
  await page.keyboard.press('Enter');
  await tabTo(page, button(page, /^Front Outer, score −53/));
  await page.keyboard.press('Space');
  await expect(page.getByRole('status')).toHaveText('Tent moved to Front Outer. Score 93% to 40%');
  await expect(chip(page, 'e0')).toBeFocused();

  await page.keyboard.press('Space');
  await tabTo(page, page.getByRole('checkbox', { name: 'Keep here' }));
  await page.keyboard.press('Space');
  await page.keyboard.press('Escape');
  await expect(chip(page, 'e0')).toHaveAccessibleName(/kept here/);
  await expect(chip(page, 'e0')).toBeFocused();
});

test('with text at 200% on a small screen, a suggestion and a drag still work', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 568 });
  await setTextScale(page, 2);
  await openWith(page, WOODLAND);
  await expect(page.getByTestId('cog')).toHaveCSS('font-size', '34px');
  await press(page, 'Move +4');
  await expectFigures(page, { score: '80%' });

  await zone(page, 'BaseSleeping').tap();
  await chip(page, 'e10').click({ trial: true });
  await expect(chip(page, 'e10')).toBeInViewport({ ratio: 1 });
  expect(
    await chip(page, 'e10').evaluate((element) => element.scrollHeight <= element.clientHeight),
  ).toBe(true);
  await dragTo(page, await finger(page), chip(page, 'e10'), 'SpineCore');
  expect(await compartmentOf(page, 'e10')).toBe('SpineCore');
});

for (const [reducedMotion, duration] of [
  ['no-preference', '0.26s'],
  ['reduce', '0s'],
]) {
  test(`with reduced motion at “${reducedMotion}”, the marker takes ${duration}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openWith(page, TENT);
    await expect(page.getByTestId('marker')).toHaveCSS(
      'transition-duration',
      new RegExp(`^${duration}`),
    );
  });
}
