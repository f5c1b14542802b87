import { aCruise, anExpense } from '../__tests__/support/records';
import { IN_NAPLES, westernMed } from '../__tests__/support/westernMed';
import { palettes } from '../src/theme/palettes';
import { button, expect, field, goTo, openApp, sheet, tab, test, text } from './support/app';

const EXPENSES = '/cruises/med?tab=expenses';
const rgb = (hex) =>
  `rgb(${hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(', ')})`;
const bar = (page) => page.getByRole('progressbar', { name: 'Budget' }).locator('div');

async function addExpense(page, amount, [add, label, save] = ['Add expense', 'Amount', 'Save']) {
  await button(page, add).click();
  await field(page, label).fill(amount);
  await button(page, save).click();
}

test('check 6: 600 and 500 EUR against a budget of 1,000 give a red bar and "100 EUR over"', async ({
  page,
}) => {
  await openApp(page, { now: IN_NAPLES, logbook: westernMed(), at: EXPENSES });
  await expect(text(page, 'No expenses yet')).toBeVisible();
  await addExpense(page, '600');
  await expect(text(page, '400 EUR left')).toBeVisible();
  await expect(bar(page)).toHaveCSS('background-color', rgb(palettes.light.primary));
  await addExpense(page, '500');
  await expect(text(page, '100 EUR over')).toBeVisible();
  await expect(bar(page)).toHaveCSS('background-color', rgb(palettes.light.danger));
  await expect(text(page, 'Mon 17 May 2027')).toBeVisible();
});

test('an expense is corrected, refunded, moved to another currency and deleted', async ({ page }) => {
  const logbook = westernMed();
  await openApp(page, {
    logbook: { ...logbook, expense: [anExpense(logbook.cruise[0], { note: 'Spritz' })] },
    at: EXPENSES,
  });
  await button(page, /Spritz/).click();
  await field(page, 'Amount').fill('1.000');
  await button(page, 'Save').click();
  await expect(text(page, /could be a thousands mark/)).toBeVisible();
  await field(page, 'Amount').fill('20');
  await page.getByRole('radio', { name: 'Tips' }).click();
  await page.getByRole('switch', { name: /Refund/ }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Tips · Refund')).toBeVisible();
  await expect(text(page, '1,020 EUR left')).toBeVisible();

  await button(page, /Spritz/).click();
  await button(page, 'Currency: EUR').click();
  await field(page, 'Search').fill('united states');
  await button(page, /^USD US Dollar/).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Other currencies, not converted')).toBeVisible();
  await expect(text(page, '1,000 EUR left')).toBeVisible();

  await button(page, /Spritz.*-20 USD/).click();
  await button(page, 'Delete expense').click();
  await button(sheet(page), 'Delete').click();
  await expect(text(page, 'No expenses yet')).toBeVisible();
});

test("one tap makes an excursion's cost an expense, once", async ({ page }) => {
  await openApp(page, { logbook: westernMed(), at: '/stops/naples' });
  await button(page, 'Add as expense').evaluate((element: HTMLElement) => [element.click(), element.click()]);
  await expect(button(page, 'Added as expense')).toBeVisible();
  await goTo(page, EXPENSES);
  await expect(text(page, '911 EUR left')).toBeVisible();
  await expect(text(page, 'Mon 17 May 2027')).toBeVisible();

  await button(page, /Pompeii/).click();
  await field(page, 'Amount').fill('95');
  await button(page, 'Save').click();
  await expect(text(page, '905 EUR left')).toBeVisible();
  await goTo(page, '/stops/naples');
  await expect(button(page, 'Added as expense')).toBeVisible();
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('"1.000", "12,50" and "1.087,50" come to 100 EUR over', async ({ page }) => {
    const labels = ['Ausgabe hinzufügen', 'Betrag', 'Speichern'];
    await openApp(page, { logbook: { cruise: [aCruise({ id: 'med' })] }, at: '/cruises/med' });
    await tab(page, 'Ausgaben').click();
    await button(page, 'Budget festlegen').click();
    await field(page, 'Budget').fill('1.000');
    await button(page, 'Speichern').click();
    await addExpense(page, '12,50', labels);
    await addExpense(page, '1.087,50', labels);
    await expect(text(page, '1.100 EUR').first()).toBeVisible();
    await expect(text(page, '100 EUR über Budget')).toBeVisible();
    await button(page, /12,50 EUR/).click();
    await expect(field(page, 'Betrag')).toHaveValue('12,50');
  });
});
