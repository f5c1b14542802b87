import { deburr } from 'es-toolkit/string';

/** Text as search compares it: lower case, without accents, with plain quotes and single spaces. */
export function foldText(text: string): string {
  return deburr(text.toLowerCase())
    .replace(/[‘’ʻ`´]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}
