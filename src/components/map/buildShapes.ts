import type {MapPolygon, MapShape} from '@/platform/map';
import {mapColors} from '@/theme/mapColors';
import {colors} from '@/theme/tokens';
import type {FeaturePart} from '@/types/map';
import type {RecordStatus} from '@/types/record';

type ShapeStyle = Pick<MapPolygon, 'strokeColor' | 'strokeWidth' | 'fillColor'>;

const THIN_STROKE_WIDTH = 1.5;
const THICK_STROKE_WIDTH = 3;

const STATUS_FILL_COLORS: Record<RecordStatus, string> = {
  complete: mapColors.completeFill,
  draft: mapColors.draftFill,
};

function getShapeStyle({layer, geometry, status}: FeaturePart, isSelected: boolean): ShapeStyle {
  const isZone = layer.role === 'zones';
  if (isSelected) {
    const fillColor = isZone ? mapColors.selectedZoneFill : mapColors.selectedFill;
    return {strokeColor: colors.accent, strokeWidth: THICK_STROKE_WIDTH, fillColor};
  }
  // A zone has no fill, because Android ignores a polygon's zIndex and may draw it over footprints.
  if (isZone || geometry.type === 'LineString') {
    return {strokeColor: layer.color, strokeWidth: THICK_STROKE_WIDTH, fillColor: mapColors.noFill};
  }
  return {
    strokeColor: status ? colors[status] : layer.color,
    strokeWidth: THIN_STROKE_WIDTH,
    fillColor: status ? STATUS_FILL_COLORS[status] : mapColors.unsurveyedFill,
  };
}

/** Returns the lines and polygons among `parts`. */
export function buildShapes(
  parts: readonly FeaturePart[],
  selectedFeatureIds?: ReadonlySet<number>,
): MapShape[] {
  return parts.flatMap((part): MapShape | [] => {
    const {featureId, partIndex, geometry} = part;
    const style = getShapeStyle(part, selectedFeatureIds?.has(featureId) ?? false);
    const key = `${featureId}.${partIndex}:${style.strokeColor}:${style.fillColor}`;
    switch (geometry.type) {
      case 'Polygon':
        return {kind: 'polygon', key, rings: geometry.coordinates, ...style};
      case 'LineString':
        return {kind: 'polyline', key, positions: geometry.coordinates, ...style};
      case 'Point':
        return [];
    }
  });
}
