import type { ReactElement } from 'react';

import type { Photo } from '../../lib/records/types';
import { Row } from '../../ui/layout';
import { PhotoTile } from './PhotoTile';

/** One row of a virtualised grid. `usePhotoGrid` says how many photos it holds. */
export function PhotoRow({ photos, size }: { photos: readonly Photo[]; size: number }): ReactElement {
  return (
    <Row>
      {photos.map((photo, column) => (
        <PhotoTile key={column} photo={photo} size={size} />
      ))}
    </Row>
  );
}
