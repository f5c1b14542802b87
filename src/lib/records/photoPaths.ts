export function photoPath(fileId: string): string {
  return `photos/${fileId}.jpg`;
}

export function thumbnailPath(localUri: string): string {
  return localUri.replace('photos/', 'thumbnails/');
}
