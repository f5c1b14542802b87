import { type Living, type Version, compareText, isLiving } from './versions';

/** The SHA-256 of a text's UTF-8 bytes, in hex. */
type TextDigest = (text: string) => Promise<string>;

const REVISION_LENGTH = 24;

export function settledIn(versions: readonly Version[], more: Iterable<string> = []): string[] {
  return [...new Set([...versions.flatMap(({ settled }) => settled ?? []), ...more])].sort();
}

/**
 * Gives an entry that was saved or deleted here its place after the revision that it started from.
 * Ids come from content, so devices that imported the same archive agree on them.
 */
export async function revised(entry: Version, digestOf: TextDigest): Promise<Version> {
  const settled = settledIn([entry], entry.revision ? [entry.revision.id] : []);
  if (!entry.fields) return { ...entry, revision: undefined, settled };

  const short = async (text: string): Promise<string> => (await digestOf(text)).slice(0, REVISION_LENGTH);
  const digest = await short(entry.fields.text as string);
  if (digest === entry.revision?.digest) return entry;
  const id = await short(`${entry.id} ${digest} ${settled.join()}`);
  return { ...entry, revision: { id, digest, writtenAt: entry.stamp }, settled };
}

/** Every device that meets the conflict makes the same entry, so it exists once. */
function secondEntry({ fields, revision }: Living): Version {
  const { id, digest, writtenAt } = revision!;
  return {
    type: 'entry',
    id,
    stamp: writtenAt,
    fields: { ...fields, id },
    revision: { id: `${id}-`, digest, writtenAt },
  };
}

/**
 * Puts the text written last into `latest`. Any other text that its writer never saw becomes a
 * second entry. So a later change of mood alone never displaces a text.
 */
export function mergeTexts(
  latest: Living,
  versions: readonly Version[],
): { entry: Version; secondEntries: Version[] } {
  const [winner = latest, ...losers] = versions
    .filter(isLiving)
    .sort(
      ({ revision: a }, { revision: b }) =>
        compareText(b!.writtenAt, a!.writtenAt) || compareText(b!.id, a!.id),
    );
  const settled = new Set(settledIn([winner, ...versions.filter(({ fields }) => !fields)]));
  const texts = new Set([winner.fields.text, '']);
  const secondEntries: Version[] = [];
  for (const loser of losers) {
    const { id } = loser.revision!;
    if (id !== winner.revision!.id && !settled.has(id)) {
      if (!texts.has(loser.fields.text)) secondEntries.push(secondEntry(loser));
      texts.add(loser.fields.text);
      settled.add(id);
    }
    for (const earlier of loser.settled ?? []) settled.add(earlier);
  }
  const fields = { ...latest.fields, text: winner.fields.text };
  return {
    entry: { ...latest, fields, revision: winner.revision, settled: [...settled].sort() },
    secondEntries,
  };
}
