import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {buildPositionMarker} from '@/components/map/buildMarkers';
import {MapCanvas} from '@/components/map/MapCanvas';
import {useLocationStore} from '@/stores/locationStore';

type PositionMapCanvasProps = Omit<ComponentProps<typeof MapCanvas>, 'extraMarker'>;

/** Adds the position dot. Reading the fix here keeps it from rendering the map's controls again. */
export function PositionMapCanvas(props: PositionMapCanvasProps): ReactElement {
  const {t} = useTranslation();
  const coordinate = useLocationStore(state => state.fix?.coordinate);
  return (
    <MapCanvas
      {...props}
      extraMarker={coordinate && buildPositionMarker(coordinate, t('map.gps.position'))}
    />
  );
}
