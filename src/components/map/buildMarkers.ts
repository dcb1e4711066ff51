import type {MapMarker} from '@/platform/map';
import {mapColors} from '@/theme/mapColors';
import {colors} from '@/theme/tokens';
import type {Coordinate} from '@/types/geometry';
import type {FeaturePart, MapHighlight, RecordCluster} from '@/types/map';
import type {RecordStatus} from '@/types/record';

/** The position dot lies under the records, so that it never takes a tap from one. */
const Z_INDICES = {feature: 2, position: 3, record: 4, highlight: 5};

const RECORD_DIAMETER = 18;
const CLUSTER_BASE_DIAMETER = 24;
const CLUSTER_DIAMETER_PER_CHARACTER = 5;

const STATUS_STYLES: Record<
  RecordStatus,
  Pick<MapMarker, 'fillColor' | 'borderColor' | 'borderWidth'>
> = {
  complete: {fillColor: colors.complete, borderColor: colors.surface, borderWidth: 2},
  draft: {fillColor: colors.surface, borderColor: colors.draft, borderWidth: 3},
};

export function getClusterStatus({draftCount, recordCount}: RecordCluster): RecordStatus {
  return draftCount === recordCount ? 'draft' : 'complete';
}

export function buildRecordMarker(cluster: RecordCluster, accessibilityLabel: string): MapMarker {
  const status = getClusterStatus(cluster);
  return {
    ...STATUS_STYLES[status],
    key: `record:${cluster.firstRecord.id}:${status}`,
    coordinate: cluster.coordinate,
    diameter: RECORD_DIAMETER,
    accessibilityLabel,
    zIndex: Z_INDICES.record,
  };
}

export function buildClusterMarker(
  cluster: RecordCluster,
  text: string,
  accessibilityLabel: string,
): MapMarker {
  const marker = buildRecordMarker(cluster, accessibilityLabel);
  const isMixed = cluster.draftCount > 0 && cluster.draftCount < cluster.recordCount;
  const fillColor = isMixed ? colors.primary : marker.fillColor;
  return {
    ...marker,
    key: `${marker.key}:${fillColor}:${text}`,
    fillColor,
    diameter: CLUSTER_BASE_DIAMETER + CLUSTER_DIAMETER_PER_CHARACTER * text.length,
    text,
  };
}

export function buildFeatureMarker(
  {featureId, partIndex, layer}: FeaturePart,
  coordinate: Coordinate,
  {isSelected, accessibilityLabel}: {isSelected: boolean; accessibilityLabel: string},
): MapMarker {
  const fillColor = isSelected ? colors.accent : layer.color;
  return {
    key: `feature:${featureId}.${partIndex}:${fillColor}`,
    coordinate,
    diameter: isSelected ? 20 : 14,
    fillColor,
    borderColor: colors.surface,
    borderWidth: 2,
    accessibilityLabel,
    zIndex: Z_INDICES.feature,
  };
}

export function buildPositionMarker(coordinate: Coordinate, accessibilityLabel: string): MapMarker {
  return {
    key: 'position',
    coordinate,
    diameter: 22,
    fillColor: mapColors.positionDot,
    borderColor: colors.surface,
    borderWidth: 4,
    accessibilityLabel,
    zIndex: Z_INDICES.position,
  };
}

export function buildHighlightMarker(
  {coordinate, label}: MapHighlight,
  isDraggable: boolean,
): MapMarker {
  return {
    key: `highlight:${isDraggable}`,
    coordinate,
    diameter: isDraggable ? 34 : 24,
    fillColor: colors.accent,
    borderColor: colors.surface,
    borderWidth: 3,
    accessibilityLabel: label,
    zIndex: Z_INDICES.highlight,
    isDraggable,
  };
}
