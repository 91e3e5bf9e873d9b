import { woodlandTrail } from '@/src/engine/templates/woodlandTrail';
import { packRecords, templateGear } from '@/test/records';
import { referencePacks } from '@/test/reference';
import { button, expectFigures, openWith, press, shown, storedTexts } from './support/app';
import { chip, finger, holdOver, scrollChipsTo, zone } from './support/pointers';
import { expect, test } from './support/test';

const WOODLAND = packRecords(templateGear(woodlandTrail));
const DASHES = { score: '—', cog: '—', torque: '—' };

test('a suggestion gains what it names, and is undone exactly', async ({ page }) => {
  await openWith(page, WOODLAND);
  const before = await storedTexts(page);
  await expectFigures(page, { score: '76%', 'apply-suggestion': 'Move +4' });
  await page.getByTestId('apply-suggestion').tap();
  await expectFigures(page, { score: '80%' });
  await page.getByTestId('undo').tap();
  await expectFigures(page, { score: '76%' });
  expect(await storedTexts(page)).toEqual(before);
});

test('the whole plan is one undo step, which ends when the pack is closed', async ({ page }) => {
  await openWith(page, WOODLAND);
  await press(page, /^Suggested/);
  await press(page, 'Apply these 3');
  await expectFigures(page, { score: '86%' });
  await press(page, 'Undo');
  await expectFigures(page, { score: '76%' });
  await expect(button(page, 'Undo')).toBeDisabled();

  await press(page, 'Move +4');
  await press(page, 'Back');
  await press(page, /^Test pack, score 80%/);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('“Keep here” survives a reload, shows on the chip, and can be taken back', async ({
  page,
}) => {
  await openWith(page, WOODLAND);
  await press(page, /^Suggested: Rain jacket/);
  await press(page, 'Keep here: Rain jacket');
  await page.reload();
  await expect(button(page, /^Suggested: Fleece/)).toBeVisible();
  await scrollChipsTo(page, 400);
  await expect(button(page, /^Rain jacket/)).toHaveText(/kept/);

  await press(page, /^Rain jacket/);
  await page.getByRole('checkbox', { name: 'Keep here', checked: true }).click();
  await press(page, 'Close');
  await expect(button(page, /^Suggested: Rain jacket/)).toBeVisible();
});

test('with nothing to suggest and the warning on, the heaviest outer items are named', async ({
  page,
}) => {
  const outside = { category: 'Essentials', compartment: 'FrontOuter' };
  await openWith(
    page,
    packRecords([
      { name: 'Probe', grams: 300, ...outside },
      { name: 'Shovel', grams: 600, ...outside },
    ]),
  );
  await expect(shown(page, 'No move to suggest')).toBeVisible();
  await expect(shown(page, 'Heaviest outside: Shovel, Probe')).toBeVisible();
});

test('the ring explains the score', async ({ page }) => {
  await openWith(page, WOODLAND);
  await page.getByTestId('score').tap();
  await expect(page.getByRole('dialog')).toHaveText(
    /Its top, 93.*70 to 85.*51 of 60 points.*go up.*25 of 40 points.*Sleeping bag.*Rain jacket.*Fleece/,
  );
});

test('End compares the scores, and previews follow it without fit marks', async ({ page }) => {
  await openWith(page, WOODLAND);
  await page.getByTestId('view-end').tap();
  await expectFigures(page, { score: '63%', total: '6,251 g' });
  await expect(shown(page, 'Score 76% at the start, 63% at the end (−13)')).toBeVisible();
  await expect(page.getByTestId('apply-suggestion')).toHaveCount(0);
  await holdOver(page, await finger(page), button(page, /^Food, 1 day.*used up/), 'TopPocket');
  await expect(zone(page, 'TopPocket')).toHaveText(/±0$/);
});

test('a pack of consumables alone shows dashes at the end', async ({ page }) => {
  await openWith(page, packRecords([{ name: 'Water', grams: 2000, consumable: true }]));
  await page.getByTestId('view-end').tap();
  await expectFigures(page, DASHES);
  await press(page, /Why this score/);
  await press(page, 'Close');
  await page.getByTestId('view-start').tap();
  await expectFigures(page, { score: '93%' });
});

test('empty and weightless packs show dashes and no warning', async ({ page }) => {
  await openWith(page, packRecords([]));
  await expect(shown(page, 'Add gear to see balance')).toBeVisible();
  await expectFigures(page, DASHES);

  await openWith(page, packRecords([{ name: 'Permit', grams: 0, compartment: 'FrontOuter' }]));
  await holdOver(page, await finger(page), chip(page, 'e0'), 'TopPocket');
  await expectFigures(page, DASHES);
  await expect(shown(page, 'Heavy gear far from back')).toHaveCount(0);
});

for (const { name, items, start, end, plan } of referencePacks) {
  test(`${name} shows its reference figures`, async ({ page }) => {
    const asShown = ({ score, cog, torque }) => ({ score: `${score}%`, cog, torque });
    await openWith(page, packRecords(items));
    await expectFigures(page, asShown(start));
    if (end.total !== start.total) {
      await page.getByTestId('view-end').tap();
      await expectFigures(page, asShown(end));
      await page.getByTestId('view-start').tap();
    }
    for (const move of plan) {
      await expect(button(page, /^Suggested/)).toContainText(move.name);
      await page.getByTestId('apply-suggestion').tap();
      await expectFigures(page, { score: `${move.score}%` });
    }
  });
}
