import type { ReactElement } from 'react';

import type { StopGlance } from '../../services/logbook/stopContents';
import { useWording } from '../../store/device';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Thumbnail } from '../photos/Thumbnail';

const COUNTED = [
  ['photos', 'image'],
  ['excursions', 'hiking'],
  ['entries', 'edit-note'],
] as const satisfies [keyof StopGlance, IconName][];

const THUMBNAIL_SIZE = 54;

/** A stop's first photos, and how many photos, excursions and entries it holds. */
export function GlanceRow({
  glance,
  thumbnails,
}: {
  glance: StopGlance;
  thumbnails: number;
}): ReactElement | null {
  const { t, number } = useWording();
  const counted = COUNTED.filter(([kind]) => glance[kind] > 0);
  if (!counted.length) return null;
  const Counts = glance.photos ? Column : Row;
  return (
    <Row wrap space="m">
      {glance.photos > 0 && (
        <Row space="xs">
          {glance.firstPhotos.slice(0, thumbnails).map((localUri, place) => (
            <Thumbnail key={place} localUri={localUri} size={THUMBNAIL_SIZE} />
          ))}
        </Row>
      )}
      <Counts space={glance.photos ? 'none' : 'm'}>
        {counted.map(([kind, icon]) => (
          <Row key={kind} space="xs" role="img" aria-label={t(`common.${kind}`, { count: glance[kind] })}>
            <Icon name={icon} size={16} />
            <AppText kind="caption" tone="muted">
              {number(glance[kind])}
            </AppText>
          </Row>
        ))}
      </Counts>
    </Row>
  );
}
