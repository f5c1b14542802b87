import type { ReactElement } from 'react';

import type { CoverImageProps } from './CoverImage';

const COVER = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

/** expo-image draws several times for each picture here, which a scrolling grid cannot afford. */
export function CoverImage({ uri, onError }: CoverImageProps): ReactElement {
  return <img src={uri} alt="" decoding="async" draggable={false} onError={onError} style={COVER} />;
}
