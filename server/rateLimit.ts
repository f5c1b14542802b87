import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';

const WINDOW_MS = 60_000;

/** Counts each address's requests for a minute, then starts afresh. */
export function rateLimit(
  perMinute: number,
  behindProxy: boolean,
): MiddlewareHandler<{ Bindings?: HttpBindings }> {
  const counts = new Map<string | undefined, number>();
  let windowEnds = 0;

  return async (context, next) => {
    const now = performance.now();
    if (now >= windowEnds) {
      windowEnds = now + WINDOW_MS;
      counts.clear();
    }
    // Only the last entry is the proxy's own word. A client can write the others.
    const forwarded = behindProxy
      ? context.req.header('X-Forwarded-For')?.split(',').at(-1)?.trim()
      : undefined;
    const address = forwarded ?? context.env?.incoming.socket.remoteAddress;
    const count = (counts.get(address) ?? 0) + 1;
    counts.set(address, count);
    if (count <= perMinute) return next();
    context.header('Retry-After', String(Math.ceil((windowEnds - now) / 1000)));
    return context.json({ error: `At most ${perMinute} requests a minute.` }, 429);
  };
}
