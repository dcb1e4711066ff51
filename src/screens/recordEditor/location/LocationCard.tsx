import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {Card} from '@/components/common/Card';
import {CodeBox} from '@/components/common/CodeBox';
import {formatCoordinate} from '@/domain/geometry/formatCoordinate';
import {useEditState, useViewState} from '../editorContext';

export function LocationCard(): ReactElement {
  const {t} = useTranslation();
  const {lat, lon, locationSource} = useEditState(state => state.form.location);
  const openOverlay = useViewState(state => state.openOverlay);
  return (
    <Card>
      <AppText variant="labelMedium" color="textSecondary">
        {t(`editor.location.sources.${locationSource}`)}
      </AppText>
      <CodeBox
        text={formatCoordinate({lat, lon})}
        accessibilityLabel={t('editor.location.title')}
      />
      <Button
        label={t('editor.location.move')}
        icon="cursor-move"
        variant="secondary"
        onPress={() => openOverlay('movePoint')}
      />
    </Card>
  );
}
