import type { Port } from '../../lib/records/types';

export interface PortQuestion {
  /** What the search starts with. */
  query?: string;
  /** The port before this one on the route. */
  near?: Port;
}

/** The port picker as a sheet. A port of the user's own is stored by the time that it is given. */
export async function pickPort(_question: PortQuestion): Promise<Port | undefined> {
  return undefined;
}
