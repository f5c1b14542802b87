import type { ReactElement } from 'react';
import { View } from 'react-native';

import { locateThumbnail } from '../../services/photos/photoUris';
import { useWording } from '../../store/device';
import { corner } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import { Icon } from '../../ui/Icon';
import { CoverImage } from '../../ui/platform/CoverImage';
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
      {uri ? <CoverImage uri={uri} onError={reportBroken} /> : null}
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
