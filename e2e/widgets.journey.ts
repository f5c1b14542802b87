import { AxeBuilder } from '@axe-core/playwright';

import { IN_NAPLES, westernMed } from '../__tests__/support/westernMed';
import { button, expect, openApp, tab, test, text } from './support/app';

const widget = (page, name: string) => page.getByRole('img', { name: new RegExp(`^${name}:`) });
const wordsOn = async (page, name: string) =>
  (await widget(page, name).locator('text').allTextContents()).join(' ');

test('check 3: the small widget shows "10 days", and the slider moves through the voyage', async ({
  page,
}) => {
  await openApp(page, { logbook: westernMed() });
  await tab(page, 'Settings').click();
  await page.getByRole('button', { name: /^Widgets/ }).click();
  await expect.poll(() => wordsOn(page, 'Small dial')).toMatch(/^10 days Western Med/);

  for (const words of [/^3 days/, /^1 day/, /^Today/]) {
    await button(page, 'Later').click();
    await expect.poll(() => wordsOn(page, 'Small dial')).toMatch(words);
  }
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width + 10, y + height / 2, { steps: 4 });
  await page.mouse.up();
  await expect
    .poll(() => wordsOn(page, 'Dial and readouts'))
    .toMatch(/No upcoming cruise COUNTRIES 2 PORTS 5/);
});

test('check 4: every size shows the port, "9 h in port" and the next stop', async ({ page }) => {
  await openApp(page, { now: IN_NAPLES, logbook: westernMed(), at: '/widgets' });
  for (const name of ['Small dial', 'Dial and readouts', 'Dial and itinerary']) {
    await expect.poll(() => wordsOn(page, name)).toMatch(/^9 h in port .*Naples .*Palermo/);
  }
  await expect(widget(page, 'Round dial')).toHaveAccessibleName(/9 hours in port.*Naples.*Next: Palermo/);
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
});

test('with nothing booked, an example shows what the widgets will do', async ({ page }) => {
  await openApp(page, { at: '/widgets' });
  await expect.poll(() => wordsOn(page, 'Small dial')).toBe('No upcoming cruise');
  await button(page, 'Show an example').click();
  await expect(text(page, /This is an example/)).toBeVisible();
  await expect.poll(() => wordsOn(page, 'Small dial')).toMatch(/^10 days/);
  await button(page, 'Show my logbook').click();
  await expect.poll(() => wordsOn(page, 'Small dial')).toBe('No upcoming cruise');
});
