import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { roomForPhotos } from '../../lib/journal/entryForm';
import { type DraftPhoto, isWaiting } from '../../lib/photos/newPhotos';
import { MAX_ENTRY_PHOTOS } from '../../lib/records/schemas';
import { useWording } from '../../store/device';
import { corner, gap } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/usePalette';
import { ActionButton } from '../../ui/ActionButton';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { SectionTitle } from '../../ui/SectionTitle';
import { Tappable } from '../../ui/Tappable';
import { Row } from '../../ui/layout';
import { showMenu } from '../../ui/sheets/questions';
import { Thumbnail } from '../photos/Thumbnail';
import { askForPosition } from '../photos/askForPosition';
import { explainLeftOut, photoSources } from '../photos/pickPhotos';
import { usePagePhotoSize } from '../photos/usePhotoGrid';
import type { DraftPhotos } from './useDraftPhotos';

/** The editor's photos, and the buttons that add more. */
export function DraftPhotoGrid({ photos, picking, leftOut, add, move, remove }: DraftPhotos): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useWording();
  const size = usePagePhotoSize();
  const trouble = explainLeftOut(t, leftOut);

  function renderPhoto(photo: DraftPhoto, index: number): ReactElement {
    if (isWaiting(photo)) {
      return (
        <View key={photo.id} style={[styles.waiting, { width: size, height: size }]}>
          <ActivityIndicator color={palette.primary} accessible accessibilityLabel={t('photos.adding')} />
        </View>
      );
    }
    const label = t('photos.numbered', { count: index + 1, total: photos.length });
    const reorder = async (): Promise<void> => move(photo, (await askForPosition(photos, index)) ?? index);
    const openMenu = (): Promise<void> =>
      showMenu(label, [
        photos.length > 1 && { label: t('photos.move'), icon: 'low-priority', value: reorder },
        { label: t('photos.remove'), icon: 'delete-outline', destructive: true, value: () => remove(photo) },
      ]);
    return (
      <Tappable key={photo.id} aria-label={label} onPress={openMenu}>
        <Thumbnail localUri={photo.localUri} size={size} />
        <View style={styles.more}>
          <Icon name="more-horiz" size={18} tone="text" />
        </View>
      </Tappable>
    );
  }

  return (
    <>
      <SectionTitle
        title={t('photos.title')}
        aside={t('photos.countOf', { count: photos.length, total: MAX_ENTRY_PHOTOS })}
      />
      {photos.length > 0 && <Row wrap>{photos.map(renderPhoto)}</Row>}
      {trouble ? <Notice tone="danger" message={trouble} /> : null}
      <Row wrap>
        {photoSources.map(({ value, name, icon }) => (
          <ActionButton
            key={value}
            grow
            look="outlined"
            icon={icon}
            label={t(name)}
            disabled={picking || !roomForPhotos(photos)}
            onPress={() => add(value)}
          />
        ))}
      </Row>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  waiting: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.s,
    backgroundColor: palette.border,
  },
  more: {
    position: 'absolute',
    top: gap.xs + 2,
    right: gap.xs + 2,
    padding: 3,
    borderRadius: corner.round,
    backgroundColor: palette.surface,
  },
}));
