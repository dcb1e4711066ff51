import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {pillStyles} from '@/components/common/pillStyles';
import {Touchable} from '@/components/common/Touchable';

interface RemovablePillProps {
  label: string;
  onRemove: () => void;
}

export function RemovablePill({label, onRemove}: RemovablePillProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={t('records.removeFilter', {label})}
      onPress={onRemove}
      style={pillStyles.target}
    >
      <View style={[pillStyles.pill, pillStyles.selectedPill]}>
        <AppText variant="labelMedium" color="textInverse" style={pillStyles.label}>
          {label}
        </AppText>
        <Icon name="close" size={16} color="textInverse" />
      </View>
    </Touchable>
  );
}
