import { exportWebApp } from './web/export';
import { serveWebApp } from './web/serve';

exportWebApp();
void serveWebApp(Number(process.env.APP_PORT ?? 8081)).then(({ port }) => {
  console.log(`Cruise Journal is at http://localhost:${port}`);
});
