import {useCallback, useEffect, useRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View, type LayoutRectangle} from 'react-native';
import {colors, radii, sizes, spacing} from '@/theme/tokens';
import {maxFontScales} from '@/theme/typography';
import {AppText} from './AppText';
import type {ChoiceOption} from './controlTypes';
import {Touchable} from './Touchable';

interface PillTabsProps<Value> {
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PillTabs<Value extends string>({
  options,
  value,
  onChange,
}: PillTabsProps<Value>): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const viewportWidth = useRef(0);
  const tabLayouts = useRef(new Map<Value, LayoutRectangle>());

  const centerActiveTab = useCallback(() => {
    const layout = tabLayouts.current.get(value);
    if (layout && viewportWidth.current > 0) {
      scrollView.current?.scrollTo({
        x: Math.max(0, layout.x - (viewportWidth.current - layout.width) / 2),
      });
    }
  }, [value]);

  useEffect(centerActiveTab, [centerActiveTab]);

  return (
    <ScrollView
      ref={scrollView}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({nativeEvent}) => {
        viewportWidth.current = nativeEvent.layout.width;
        centerActiveTab();
      }}
      style={styles.scrollView}
      contentContainerStyle={styles.tabs}
    >
      {options.map(option => {
        const isActive = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isActive}
            onPress={() => onChange(option.value)}
            onLayout={({nativeEvent}) => {
              tabLayouts.current.set(option.value, nativeEvent.layout);
              if (isActive) {
                centerActiveTab();
              }
            }}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <AppText
                variant="bodyMedium"
                maxFontSizeMultiplier={maxFontScales.bar}
                color={isActive ? 'textInverse' : 'textSecondary'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0},
  tabs: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  tab: {minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.pill},
  pill: {
    minHeight: 40,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
  activePill: {backgroundColor: colors.primary},
});
