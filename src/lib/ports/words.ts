import { foldText } from '../text/fold';

/** Umlauts and å may be written out or lose their marks, so both sides lose the second letter. */
const shorten = (word: string): string => word.replace(/([aou])e/g, '$1').replace(/aa/g, 'a');

const standardForms = new Map(
  Object.entries({
    saint: 'st ste sainte sankt sint',
    santa: 'sta',
    fort: 'ft',
    port: 'pt',
    purto: 'pto',
    mount: 'mt',
    ko: 'koh',
    harbour: 'harbor',
    island: 'isl',
  }).flatMap(([standard, forms]) => forms.split(' ').map((form) => [form, standard] as const)),
);

/** Words that itineraries put round a name, and that name no place by themselves. */
const fillers = new Set(
  `a am an and at auf bei d da das de dei del der des di die do du el en for from fuer im in l la le les nach near
  o of on the to und via von zu ab bis
  port porto puerto hafen harbour pier quay dock terminal marina anchorage tender tendered tendering reede
  island islands isle isles insel inseln isla isola ile ilha archipelago atoll peninsula halbinsel bay bucht
  fjord fjords havn passage transit
  city town stadt village river fluss national park nationalpark np
  cruise cruising cruises kreuzfahrt scenic sea see seetag day tag private resort beach club
  arrive arrival arrives depart departure departs embark embarkation disembark disembarkation overnight docked
  ankunft abfahrt einschiffung ausschiffung uebernachtung ueber nacht uhr pm`
    .split(/\s+/)
    .map(shorten),
);

/** The words of a name or query, without case, accents or punctuation. "and" goes the way of "&". */
export function plainWordsOf(text: string): string[] {
  return foldText(text)
    .replace(/'/g, '')
    .split(/[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/)
    .filter(
      (word, index, all) => word !== '' && !(index > 0 && index < all.length - 1 && /^[au]nd$/.test(word)),
    );
}

/** The words in the form that keys are made of. */
export function wordsOf(text: string): string[] {
  return plainWordsOf(text).map(shorten);
}

const standardOf = (word: string): string => standardForms.get(word) ?? word;

export function isFiller(word: string): boolean {
  return fillers.has(standardOf(word)) || /^\d/.test(word);
}

/**
 * What a run of words is looked up by. Spaces go, so "Coco Cay" is "CocoCay". It is spelled as
 * written, for half-typed words, and with abbreviations in their standard form.
 */
export function keysOf(words: readonly string[]): string[] {
  const written = words.join('');
  const standard = words.map(standardOf).join('');
  return written === standard ? [written] : [written, standard];
}

/** The shorter ways to call a place: "Lauderdale" for Fort Lauderdale, "Catalina" for Catalina Island. */
export function partKeysOf(words: readonly string[]): string[] {
  const tails = words.flatMap((word, index) => (index > 0 && !isFiller(word) ? [words.slice(index)] : []));
  const core = words.filter((word) => !isFiller(word));
  return [...tails, ...(core.length < words.length ? [core] : [])]
    .flatMap(keysOf)
    .filter((key) => key.length > 2);
}
