import type { ReactNode } from 'react';

import type { Photo } from '../../lib/records/types';
import { Row } from '../../ui/layout';
import { PhotoTile } from './PhotoTile';

/** A few photos, wrapping where they need to. Many belong in a list of `PhotoRow`s. */
export function PhotoStrip({ photos, size }: { photos: readonly Photo[]; size: number }): ReactNode {
  if (!photos.length) return null;
  return (
    <Row wrap>
      {/* Keyed by position, so that a recycled list row reuses its views. */}
      {photos.map((photo, position) => (
        <PhotoTile key={position} photo={photo} size={size} />
      ))}
    </Row>
  );
}
