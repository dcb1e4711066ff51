import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardOverlap} from '@/hooks/useKeyboardOverlap';
import {colors, sizes, type ColorName} from '@/theme/tokens';
import {SafeAreaScope} from './SafeAreaScope';
import {ScreenHeader} from './ScreenHeader';

interface ScreenProps {
  /** A screen without a title has no header. */
  title?: string;
  headerRight?: ReactNode;
  /** Shown in the header, under the title. */
  headerContent?: ReactNode;
  footer?: ReactNode;
  /** `column` limits the width. `full` does not, and extends under the bottom safe area. */
  layout?: 'column' | 'full';
  background?: ColorName;
  hasBackButton?: boolean;
  children?: ReactNode;
}

/** The frame of a screen. Keeps its content clear of the safe areas and the keyboard. */
export function Screen({
  title,
  headerRight,
  headerContent,
  footer,
  layout = 'column',
  background = 'background',
  hasBackButton,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardOverlap = useKeyboardOverlap();
  const sidePadding = {paddingLeft: insets.left, paddingRight: insets.right};
  const widthStyle = layout === 'column' && styles.column;
  const bodyBottomInset = footer ? 0 : insets.bottom;
  const bodyBottomPadding = layout === 'column' ? bodyBottomInset : 0;

  return (
    <View
      style={[styles.fill, {backgroundColor: colors[background], paddingBottom: keyboardOverlap}]}
    >
      {title === undefined ? (
        <View style={{height: insets.top}} />
      ) : (
        <View style={[styles.header, sidePadding, {paddingTop: insets.top}]}>
          <View style={widthStyle}>
            <ScreenHeader title={title} right={headerRight} hasBackButton={hasBackButton} />
            {headerContent}
          </View>
        </View>
      )}
      <View style={[styles.fill, sidePadding, {paddingBottom: bodyBottomPadding}]}>
        <SafeAreaScope top={0} right={0} bottom={bodyBottomInset - bodyBottomPadding} left={0}>
          <View style={[styles.fill, widthStyle]}>{children}</View>
        </SafeAreaScope>
      </View>
      {footer && (
        <View style={[styles.footer, sidePadding, {paddingBottom: insets.bottom}]}>
          <View style={widthStyle}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {width: '100%', maxWidth: sizes.readableWidth, alignSelf: 'center'},
  header: {backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border},
  footer: {backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border},
});
