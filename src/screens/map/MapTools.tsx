import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ToolCapsule, type MapTool} from '@/components/map/ToolCapsule';
import type {MapSize} from '@/domain/geometry/webMercator';

/** The height of the vertical capsule, the recentre button and the bottom bar. */
const MIN_VERTICAL_MAP_HEIGHT = 400;
/** The width of the horizontal capsule and a banner. */
const MIN_HORIZONTAL_MAP_WIDTH = 520;

interface MapToolsProps {
  projectId: string;
  mapSize: MapSize;
}

export function MapTools({projectId, mapSize}: MapToolsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const tools: MapTool[] = [
    {
      label: t('map.tools.layers'),
      icon: 'layers-outline',
      onPress: () => navigation.navigate('Layers', {projectId}),
    },
    {
      label: t('map.tools.records'),
      icon: 'format-list-bulleted',
      onPress: () => navigation.navigate('Records', {projectId}),
    },
    {
      label: t('map.tools.favourites'),
      icon: 'star-outline',
      onPress: () => navigation.navigate('Favourites'),
    },
    {
      label: t('map.tools.glossary'),
      icon: 'book-open-page-variant-outline',
      onPress: () => navigation.navigate('Glossary'),
    },
  ];
  const isHorizontal =
    mapSize.height < MIN_VERTICAL_MAP_HEIGHT && mapSize.width >= MIN_HORIZONTAL_MAP_WIDTH;
  return <ToolCapsule tools={tools} isHorizontal={isHorizontal} />;
}
