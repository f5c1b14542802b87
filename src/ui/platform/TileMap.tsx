import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, PROVIDER_GOOGLE, Polyline } from 'react-native-maps';

import type { Position } from '../../lib/ports/distance';
import { useScheme } from '../../theme/usePalette';

interface Props {
  /** Where the map opens. At zoom 0 the world is 256 points wide, and each step doubles it. */
  centre: Position;
  zoom: number;
  lines: readonly { id: string; ends: readonly Position[]; colour: string; width: number }[];
  markers: readonly { id: string; at: Position; label: string; colour: string }[];
  onLoaded: () => void;
  onMarkerPress: (id: string) => void;
}

const latLng = ({ lat, lon }: Position): LatLng => ({ latitude: lat, longitude: lon });

/** Mount it only where `canShowTiles`: without its key, the map crashes the app on Android. */
export function TileMap({ centre, zoom, lines, markers, onLoaded, onMarkerPress }: Props): ReactNode {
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

export const canShowTiles = (): boolean => Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;
