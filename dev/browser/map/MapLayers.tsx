import type {Map as LeafletMap} from 'leaflet';
import type {MapViewProps} from '@/platform/map';
import type {MemoryDisk} from '../../standIns/core/MemoryDisk';
import {
  createMarkerLayer,
  createShapeLayer,
  toCoordinate,
  updateMarkerLayer,
} from './featureLayers';
import {createBaseLayer, createOverlayLayer} from './tileLayers';
import {useKeyedLayers} from './useKeyedLayers';
import {useLatestRef} from './useLatestRef';

interface MapLayersProps extends Omit<MapViewProps, 'ref'> {
  map: LeafletMap;
  disk: MemoryDisk;
  zoomLevel: number;
}

export function MapLayers(props: MapLayersProps): null {
  const {map, disk, zoomLevel, baseMap, tileOverlay, shapes, markers} = props;
  const propsRef = useLatestRef(props);
  const baseMaps = baseMap === 'none' ? [] : [{key: baseMap}];
  const overlays = tileOverlay ? [{...tileOverlay, key: `${tileOverlay.key}/${zoomLevel}`}] : [];

  useKeyedLayers(map, baseMaps, ({key}) => createBaseLayer(key));
  useKeyedLayers(map, overlays, overlay => createOverlayLayer(disk, overlay, zoomLevel));
  useKeyedLayers(map, shapes, createShapeLayer);
  useKeyedLayers(
    map,
    markers,
    marker => {
      const layer = createMarkerLayer(marker);
      return layer.on({
        click: () => propsRef.current.onMarkerPress?.(marker.key),
        dragend: () =>
          propsRef.current.onMarkerDragEnd?.(marker.key, toCoordinate(layer.getLatLng())),
      });
    },
    updateMarkerLayer,
  );
  return null;
}
