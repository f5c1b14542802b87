import { databaseOf } from './support/storage';
import { button, expect, openApp, tab, test, text } from './support/app';

test('a second tab gets a message, and opens once the first is closed', async ({ page, context }) => {
  await openApp(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, /already open in another tab/)).toBeVisible();
  await page.close();
  await button(second, 'Try again').click();
  await expect(tab(second, 'Logbook')).toBeVisible();
});

test('a database from a newer release gets a message and is not reset', async ({ page }) => {
  const database = await databaseOf({});
  // SQLite keeps user_version at this place in the file.
  database.writeUInt32BE(999, 60);
  await openApp(page, { database });
  await expect(text(page, /saved by a newer version/)).toBeVisible();
  await button(page, 'Try again').click();
  await expect(text(page, /saved by a newer version/)).toBeVisible();
});

test('a damaged database gets a message and is not reset', async ({ page }) => {
  await openApp(page, { database: Buffer.alloc(8192, 'not a database ') });
  await expect(text(page, /couldn't be opened/)).toBeVisible();
  await page.reload();
  await expect(text(page, /couldn't be opened/)).toBeVisible();
});
