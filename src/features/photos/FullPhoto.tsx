import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { locatePhoto } from '../../services/photos/photoUris';
import { useWording } from '../../store/device';
import { gap } from '../../theme/metrics';
import { BlankSlate } from '../../ui/BlankSlate';
import { usePhotoFile } from './usePhotoFile';

export function FullPhoto({ localUri, label }: { localUri: string; label: string }): ReactElement {
  const { t } = useWording();
  const { uri, reportBroken } = usePhotoFile(localUri, locatePhoto);
  return uri ? (
    <Image
      source={{ uri }}
      contentFit="contain"
      // Zooming needs every pixel, and a cache of them would soon fill the memory.
      allowDownscaling={false}
      cachePolicy="none"
      accessible
      accessibilityLabel={label}
      onError={reportBroken}
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <View style={styles.absent}>
      {uri === null && (
        <BlankSlate icon="hide-image" title={t('photos.missing')} message={t('photos.missingMessage')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ absent: { flex: 1, justifyContent: 'center', padding: gap.l } });
