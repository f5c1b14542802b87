/** Puts a photo at a position, and closes the gap that it leaves. */
export function movedTo<T extends { id: string }>(photos: readonly T[], id: string, position: number): T[] {
  const others = photos.filter((photo) => photo.id !== id);
  others.splice(position, 0, ...photos.filter((photo) => photo.id === id));
  return others;
}

export function numbered<T>(photos: readonly T[]): (T & { order: number })[] {
  return photos.map((photo, order) => ({ ...photo, order }));
}
