import { createExtractApp } from '../server/app';
import { startExtractServer } from '../server/start';
import { exportWebApp } from './web/export';
import { serveWebApp } from './web/serve';

// A browser keeps its logbook by address, so a busy port is an error: on another, it would look empty.
const APP_PORT = Number(process.env.APP_PORT ?? 8081);

async function start(): Promise<void> {
  exportWebApp();
  const { port } = await serveWebApp(APP_PORT, createExtractApp());
  console.log(`Cruise Journal is at http://localhost:${port}`);

  // The browser build asks its own address. This one is for a development build on a phone.
  await startExtractServer(process.env).then(
    ({ url }) => console.log(`Booking confirmations are read at ${url}`),
    (error: Error) => console.error(`The app runs, but the server beside it does not: ${error.message}`),
  );
}

start().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE' ? `Port ${APP_PORT} is in use. Set APP_PORT to another.` : error.message,
  );
  process.exitCode = 1;
});
