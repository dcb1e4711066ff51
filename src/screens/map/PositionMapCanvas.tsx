import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {buildPositionMarker} from '@/components/map/buildMarkers';
import {MapCanvas, type MapCanvasProps} from '@/components/map/MapCanvas';
import {useLocationStore} from '@/stores/locationStore';

/** Adds the position dot. Reading the fix here keeps it from rendering the map's controls again. */
export function PositionMapCanvas({extraMarkers = [], ...props}: MapCanvasProps): ReactElement {
  const {t} = useTranslation();
  const coordinate = useLocationStore(state => state.fix?.coordinate);
  const positionMarkers = coordinate
    ? [buildPositionMarker(coordinate, t('map.gps.position'))]
    : [];
  return <MapCanvas {...props} extraMarkers={positionMarkers.concat(extraMarkers)} />;
}
