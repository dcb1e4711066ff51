import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '@/components/common/AppText';
import {IconButton} from '@/components/common/IconButton';
import {DragHandle} from '@/components/overlay/DragHandle';
import {useEntranceProgress} from '@/components/overlay/useEntranceProgress';
import {useSwipeDown} from '@/components/overlay/useSwipeDown';
import {useToastClearance} from '@/hooks/useToastClearance';
import {colors, radii, shadows, sizes, spacing} from '@/theme/tokens';

const ENTRANCE_DISTANCE = 240;

interface MapCardProps {
  title: string;
  /** Shown under the title. */
  subtitle: ReactNode;
  /** Shown beside the close button. */
  headerAction?: ReactNode;
  /** A row of buttons that stays visible under the scrolling content. */
  footer?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

/** A bottom card without a backdrop: the map above it stays usable. */
export function MapCard({
  title,
  subtitle,
  headerAction,
  footer,
  onClose,
  children,
}: MapCardProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const handleLayout = useToastClearance();
  const entrance = useEntranceProgress();
  const {gesture, dragDistance} = useSwipeDown(onClose);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - entrance.get()) * ENTRANCE_DISTANCE + dragDistance.get()}],
  }));

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={styles.mapClearance} />
      <Animated.View style={[styles.card, {paddingBottom: insets.bottom}, animatedStyle]}>
        <View onLayout={handleLayout} style={styles.content}>
          <GestureDetector gesture={gesture}>
            <View collapsable={false}>
              <DragHandle />
              <View style={styles.header}>
                <View style={styles.titles}>
                  <AppText role="heading" aria-live="polite" variant="cardTitle" numberOfLines={2}>
                    {title}
                  </AppText>
                  {subtitle}
                </View>
                {headerAction}
                <IconButton
                  icon="close"
                  label={t('common.close')}
                  color="textSecondary"
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          {children && (
            <ScrollView style={styles.scrollView} contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', pointerEvents: 'box-none'},
  mapClearance: {flexGrow: 1, flexBasis: '30%', pointerEvents: 'none'},
  card: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.sheet,
  },
  content: {flexShrink: 1, gap: spacing.sm, paddingBottom: spacing.md},
  header: {flexDirection: 'row', paddingLeft: spacing.lg, paddingRight: spacing.xs},
  titles: {flex: 1, gap: spacing.xs, paddingTop: spacing.xs},
  scrollView: {flexGrow: 0},
  body: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  footer: {flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg},
});
