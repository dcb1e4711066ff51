import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Coordinate} from '@/types/geometry';
import type {MapHighlight} from '@/types/map';

export function useRecordHighlight(recordId: string, {lat, lon}: Coordinate): MapHighlight {
  const {t} = useTranslation();
  return useMemo(
    () => ({coordinate: {lat, lon}, label: t('editor.location.point'), recordId}),
    [lat, lon, recordId, t],
  );
}
