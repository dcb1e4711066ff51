import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '@/components/common/Banner';
import {EmptyState} from '@/components/common/EmptyState';
import {resolveMapPress} from '@/domain/map/hitTest';
import {useBaseMap} from '@/hooks/useBaseMap';
import {useIsScreenFocused} from '@/hooks/useIsScreenFocused';
import {useMapContent} from '@/hooks/useMapContent';
import type {MapController} from '@/hooks/useMapController';
import {usePlatform} from '@/hooks/usePlatform';
import type {MapMarker, MapViewProps} from '@/platform/map';
import {mapColors} from '@/theme/mapColors';
import {spacing} from '@/theme/tokens';
import type {MapContent, MapPress} from '@/types/map';
import type {Project} from '@/types/project';
import {buildShapes} from './buildShapes';
import {MapOverlayLayout} from './MapOverlayLayout';
import {useContentMarkers, type ContentMarker} from './useContentMarkers';
import {ZoomInHint} from './ZoomInHint';

const EMPTY_CONTENT: MapContent = {parts: [], clusters: [], isTruncated: false};

export interface MapCanvasProps extends Pick<MapViewProps, 'logoInset' | 'onMarkerDragEnd'> {
  project: Project;
  controller: MapController;
  selectedFeatureIds?: ReadonlySet<number>;
  /** The position dot and a highlighted point. */
  extraMarkers?: readonly MapMarker[];
  hiddenRecordId?: string;
  /** Shown under the map's own banners. */
  banners?: ReactNode;
  areBannersHidden?: boolean;
  tools?: ReactNode;
  onPress: (press: MapPress) => void;
  /** Drawn over the map, and under its banners and tools. */
  children?: ReactNode;
}

/** Draws the base map, the visible layers and the records of the viewport. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const {
    project,
    controller,
    selectedFeatureIds,
    extraMarkers = [],
    hiddenRecordId,
    onPress,
  } = props;
  const {t} = useTranslation();
  const {MapView} = usePlatform();
  const isFocused = useIsScreenFocused();
  const base = useBaseMap(project, isFocused ? controller.viewport : null);
  const {
    data: content = EMPTY_CONTENT,
    isError,
    refetch,
  } = useMapContent(project.id, controller.viewport);

  // The banner would otherwise cover footprints during a whole day offline.
  const [isOfflineBannerDismissed, setIsOfflineBannerDismissed] = useState(false);

  const shapes = useMemo(
    () => buildShapes(content.parts, selectedFeatureIds),
    [content.parts, selectedFeatureIds],
  );
  const markers: ContentMarker[] = useContentMarkers(project.id, content, selectedFeatureIds)
    .filter(({cluster}) => cluster?.recordCount !== 1 || cluster.firstRecord.id !== hiddenRecordId)
    .concat(extraMarkers);

  function handleMarkerPress(markerKey: string): void {
    const marker = markers.find(({key}) => key === markerKey);
    if (marker) {
      // An extra marker must not block a tap on what lies under it.
      onPress(
        extraMarkers.includes(marker)
          ? resolveMapPress(content, marker.coordinate, controller.camera.zoom)
          : marker,
      );
    }
  }

  // Hidden banners stay mounted, so that a dismissed one does not return.
  const banners = (
    <View style={props.areBannersHidden ? styles.hidden : styles.banners}>
      {isError && (
        <Banner
          tone="error"
          message={t('map.contentFailed')}
          action={{label: t('common.retry'), onPress: refetch}}
        />
      )}
      {base.isBaseMapMissing && !isOfflineBannerDismissed && (
        <Banner
          icon="cloud-off-outline"
          message={t('map.noOfflineBase')}
          onDismiss={() => setIsOfflineBannerDismissed(true)}
        />
      )}
      {props.banners}
      {content.isTruncated && <ZoomInHint />}
    </View>
  );

  return (
    <View onLayout={controller.handleLayout} style={styles.frame}>
      {MapView ? (
        <>
          <MapView
            ref={controller.mapRef}
            accessibilityLabel={t('map.mapLabel')}
            initialCamera={controller.initialCamera}
            baseMap={base.baseMap}
            tileOverlay={base.tileOverlay}
            logoInset={props.logoInset}
            shapes={shapes}
            markers={markers}
            onViewportChange={controller.setViewport}
            onPress={coordinate =>
              onPress(resolveMapPress(content, coordinate, controller.camera.zoom))
            }
            onMarkerPress={handleMarkerPress}
            onMarkerDragEnd={props.onMarkerDragEnd}
          />
          {props.children}
        </>
      ) : (
        <EmptyState
          icon="map-marker-off-outline"
          message={t('map.missingKey')}
          description={t('map.missingKeyDescription')}
        />
      )}
      <MapOverlayLayout attribution={base.attribution} tools={props.tools}>
        {banners}
      </MapOverlayLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden', backgroundColor: mapColors.blankBase},
  banners: {gap: spacing.xs, pointerEvents: 'box-none'},
  hidden: {display: 'none'},
});
