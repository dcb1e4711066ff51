import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Touchable} from '@/components/common/Touchable';
import {Sheet} from '@/components/overlay/Sheet';
import {getKeys} from '@/domain/collections/getKeys';
import {LAYER_COLORS} from '@/theme/layerColors';
import {colors, radii, spacing} from '@/theme/tokens';
import {ColorSwatch} from './ColorSwatch';

interface LayerColorSheetProps {
  color: string;
  onChoose: (color: string) => void;
  onClose: () => void;
}

export function LayerColorSheet({color, onChoose, onClose}: LayerColorSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet title={t('layers.changeColor')} onClose={onClose}>
      <View role="radiogroup" style={styles.grid}>
        {getKeys(LAYER_COLORS).map(colorName => {
          const isSelected = LAYER_COLORS[colorName] === color;
          const label = t(`layers.colors.${colorName}`);
          return (
            <Touchable
              key={colorName}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => {
                onClose();
                onChoose(LAYER_COLORS[colorName]);
              }}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <ColorSwatch color={LAYER_COLORS[colorName]} />
              <AppText variant={isSelected ? 'labelBold' : 'labelMedium'} isCentered>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.card,
  },
  selectedOption: {borderColor: colors.accent},
});
