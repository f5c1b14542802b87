import { westernMed } from '../__tests__/support/westernMed';
import { button, expect, openApp, test, text } from './support/app';

test('the browser says that the calendar needs the phone app', async ({ page }) => {
  await openApp(page, { logbook: westernMed(), at: '/stops/naples' });
  await button(page, /Add to calendar/).click();
  await expect(text(page, 'Adding to a calendar needs the phone app.')).toBeVisible();
});
