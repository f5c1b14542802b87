import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, PROVIDER_GOOGLE, Polyline } from 'react-native-maps';

import type { Position } from '../../lib/chart/mercator';
import { useScheme } from '../../theme/usePalette';
import type { TileMapComponent, TileMapProps } from './tileMapTypes';

const latLng = ({ lat, lon }: Position): LatLng => ({ latitude: lat, longitude: lon });

function GoogleMap({ centre, zoom, lines, markers, onLoaded, onMarkerPress }: TileMapProps): ReactElement {
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      // A camera, since a region's corners cannot say which way round the world it runs.
      initialCamera={{ center: latLng(centre), zoom, heading: 0, pitch: 0 }}
      userInterfaceStyle={useScheme()}
      rotateEnabled={false}
      pitchEnabled={false}
      // Android's toolbar would offer directions and a search.
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={onLoaded}
    >
      {lines.map(({ id, ends, colour, width }) => (
        <Polyline key={id} geodesic coordinates={ends.map(latLng)} strokeColor={colour} strokeWidth={width} />
      ))}
      {markers.map(({ id, at, label, colour }) => (
        <Marker
          // Android keeps a marker's first colour.
          key={`${id} ${colour}`}
          coordinate={latLng(at)}
          pinColor={colour}
          accessibilityLabel={label}
          tracksViewChanges={false}
          onPress={() => onMarkerPress(id)}
        />
      ))}
    </MapView>
  );
}

export const TileMap: TileMapComponent = Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS]
  ? GoogleMap
  : null;
