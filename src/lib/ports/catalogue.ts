import type { Port } from '../records/types';
import rows from './catalogue.generated.json';

let byId: Map<string, Port> | undefined;

export function cataloguePort(id: string): Port | undefined {
  byId ??= new Map(rows.map((port) => [port.id, port]));
  return byId.get(id);
}
