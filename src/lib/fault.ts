export type FaultValues = Readonly<Record<string, string | number>>;

/** A failure that the user can understand. `key` names its message in the translations. */
export class Fault extends Error {
  constructor(
    readonly key: string,
    readonly values: FaultValues = {},
    options?: ErrorOptions,
  ) {
    super(key, options);
    this.name = 'Fault';
  }
}

/** SQLite, the phones' file systems and browsers each word a full disk differently. */
export function isDiskFull(error: unknown): boolean {
  return /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space|Speicherplatz|gen(?:ug|ügend) Platz|QuotaExceeded/i.test(
    String(error),
  );
}
