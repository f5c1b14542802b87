import { expect, openApp, tab, test, text } from './support/app';

test('the browser says that sync needs the phone app, and offers no switch', async ({ page }) => {
  await openApp(page);
  await tab(page, 'Settings').click();
  await expect(text(page, 'Sync needs the phone app')).toBeVisible();
  await expect(page.getByRole('switch', { name: /Sync/ })).toHaveCount(0);
});
