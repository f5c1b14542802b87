/**
 * A table kept as one string of sorted lines. It costs nothing to load, and a binary search
 * reads it as it is, so no index is built on the phone.
 */
export const lineEnd = ';';
export const fieldEnd = '|';

/** The offset of the first line that sorts at or after `start`. */
export function firstLineFrom(lines: string, start: string): number {
  let low = 0;
  let high = lines.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    let line = lines.indexOf(lineEnd, middle) + 1;
    if (line >= high) line = low;
    if (lines.slice(line, line + start.length) < start) low = lines.indexOf(lineEnd, line) + 1;
    else high = line;
  }
  return low;
}

export function fieldsAt(lines: string, offset: number): string[] {
  return lines.slice(offset, lines.indexOf(lineEnd, offset)).split(fieldEnd);
}

export function linesStartingWith(lines: string, start: string, limit = Infinity): string[] {
  const found: string[] = [];
  let offset = firstLineFrom(lines, start);
  while (found.length < limit && offset < lines.length && lines.startsWith(start, offset)) {
    const end = lines.indexOf(lineEnd, offset);
    found.push(lines.slice(offset, end));
    offset = end + 1;
  }
  return found;
}
