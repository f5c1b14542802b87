import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { serve } from '@hono/node-server';

import { createExtractApp } from './app';
import { type Environment, readSettings } from './settings';

interface RunningServer {
  /** The whole address of `POST /extract`. */
  url: string;
  close(): Promise<void>;
}

/** Listens on the environment's `PORT`. With `PORT: '0'` the system picks a free one. */
export async function startExtractServer(environment: Environment): Promise<RunningServer> {
  const { PORT, HOST } = readSettings(environment);
  const server = serve({ fetch: createExtractApp(environment).fetch, port: PORT, hostname: HOST }) as Server;
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${port}/extract`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
