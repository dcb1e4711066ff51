import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {UrlTile} from 'react-native-maps';
import type {MapUrlTileProps} from 'react-native-maps';
import type {TileOverlay} from '@/platform/map';
import {encodeFileUri} from '../fileUri';

/** Android drops a polygon's `zIndex` and leaves it at 0, so tiles must lie below 0. */
const TILE_Z_INDEX = -1;

/** Omits `minimumZ` and `maximumZ`: with `maximumNativeZ`, a zoom outside them crashes Android. */
function getAndroidProps(overlay: TileOverlay): Partial<MapUrlTileProps> {
  const overzoomProps = {maximumNativeZ: overlay.maxNativeZoom, tileSize: overlay.tileSize};
  // In offline mode Android only reads the directory, and fills gaps from lower zoom levels.
  const cacheProps = {tileCachePath: overlay.directory, offlineMode: true};
  return overlay.kind === 'cache' ? {...overzoomProps, ...cacheProps} : overzoomProps;
}

interface TileLayerProps {
  overlay: TileOverlay;
}

/** Uses `UrlTile` for local files, because `LocalTile` has no native class for Google on iOS. */
export function TileLayer({overlay}: TileLayerProps): ReactElement {
  const urlTemplate = `${encodeFileUri(overlay.directory)}/{z}/{x}/{y}${overlay.fileSuffix}`;
  return (
    <UrlTile
      // iOS ignores a change of `urlTemplate` on a mounted layer.
      key={`${overlay.key}:${urlTemplate}`}
      urlTemplate={urlTemplate}
      zIndex={TILE_Z_INDEX}
      {...(Platform.OS === 'android' && getAndroidProps(overlay))}
    />
  );
}
