import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {Card} from '@/components/common/Card';
import {CodeBox} from '@/components/common/CodeBox';
import {useEditState, useViewState} from '../editorContext';

/** About 10 cm. */
const COORDINATE_DECIMAL_COUNT = 6;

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
        text={[lat, lon].map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join(', ')}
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
