import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { locateThumbnail } from '../../services/photos/photoUris';
import { useWording } from '../../store/device';
import { corner } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import { Icon } from '../../ui/Icon';
import { usePhotoFile } from './usePhotoFile';

/** A photo's square thumbnail, or a placeholder where its file is missing. */
export function Thumbnail({ localUri, size }: { localUri: string; size: number }): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const { uri, reportBroken } = usePhotoFile(localUri, locateThumbnail);
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {uri === null && (
        <View role="img" aria-label={t('photos.missing')}>
          <Icon name="hide-image" size={Math.min(32, size / 2)} />
        </View>
      )}
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={localUri}
          // The default keeps a copy on disk, which would outlive a deleted photo.
          cachePolicy="memory"
          accessibilityLabel=""
          onError={reportBroken}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.s,
    backgroundColor: palette.border,
  },
}));
