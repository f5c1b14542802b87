import { button, expect, openApp, test, text } from './support/app';

test('the credits name the sources with their licences, and link to them', async ({ page }) => {
  await page.addInitScript(() => {
    window.open = (url) => void (document.body.dataset.opened = String(url)) as never;
  });
  await openApp(page, { at: '/credits' });
  await expect(text(page, /© OpenStreetMap contributors · ODbL/)).toBeVisible();
  await button(page, /^GeoNames/).click();
  await expect(page.locator('body')).toHaveAttribute('data-opened', 'https://www.geonames.org/');
});
