import { chunk } from 'es-toolkit/array';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { currentWording, useWording } from '../../store/device';
import { corner, gap } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import { AppText } from '../../ui/AppText';
import { Tappable } from '../../ui/Tappable';
import { Row } from '../../ui/layout';
import { LongList, PageFoot } from '../../ui/scrolling';
import { showSheet } from '../../ui/sheets/sheetStack';
import { Thumbnail } from './Thumbnail';
import { usePhotoGrid } from './usePhotoGrid';

interface Props {
  photos: readonly { localUri: string }[];
  current: number;
  onChoose: (position: number) => void;
}

function Positions({ photos, current, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const { t, number } = useWording();
  const [width, setWidth] = useState(0);
  const { columns, size } = usePhotoGrid(width - 2 * gap.l);
  const rows = chunk([...photos.entries()], columns);

  const renderPlace = (
    [position, { localUri }]: (typeof rows)[number][number],
    column: number,
  ): ReactElement => (
    <Tappable
      key={column}
      aria-label={t('photos.position', { count: position + 1 })}
      onPress={() => onChoose(position)}
    >
      <Thumbnail localUri={localUri} size={size} />
      {position === current && <View style={styles.ring} />}
      <View style={[styles.badge, position === current && styles.currentBadge]}>
        <AppText kind="captionStrong" tone={position === current ? 'onPrimary' : 'text'} maxScale={1.3}>
          {number(position + 1)}
        </AppText>
      </View>
    </Tappable>
  );

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <PageFoot>
        <AppText tone="muted">{t('photos.tapPosition', { count: current + 1 })}</AppText>
      </PageFoot>
      {width > 0 && (
        <LongList
          data={rows}
          initialScrollIndex={Math.max(0, Math.floor(current / columns) - 2)}
          renderItem={({ item }) => <Row>{item.map(renderPlace)}</Row>}
        />
      )}
    </View>
  );
}

/** Any move is one tap, among hundreds of photos too, and needs no dragging. */
export function askForPosition(photos: Props['photos'], current: number): Promise<number | undefined> {
  return showSheet<number>({ title: currentWording().t('photos.move'), tall: true }, (close) => (
    <Positions photos={photos} current={current} onChoose={close} />
  ));
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: corner.s,
    borderWidth: 4,
    borderColor: palette.primary,
  },
  badge: {
    position: 'absolute',
    top: gap.s,
    left: gap.s,
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: gap.xs + 2,
    paddingVertical: 3,
    borderRadius: corner.round,
    backgroundColor: palette.surface,
  },
  currentBadge: { backgroundColor: palette.primary },
}));
