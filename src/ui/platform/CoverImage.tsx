import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface CoverImageProps {
  uri: string;
  onError: () => void;
}

/** A picture that fills its parent, cropped to fit. The control around it carries the label. */
export function CoverImage({ uri, onError }: CoverImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      // The default keeps a copy on disk, which would outlive a deleted photo.
      cachePolicy="memory"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
