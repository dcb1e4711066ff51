import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '@/theme/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {rowStyles} from './rowStyles';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  /** A short text at the end of the title's line. */
  caption?: string;
  subtitle?: string;
  isSubtitleCode?: boolean;
  /** Shown where there is no `thumbnail`. */
  icon?: IconName;
  thumbnail?: ReactNode;
  /** Replaces the chevron. */
  right?: ReactNode;
  /** A separate control at the end of the row. */
  action?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  caption,
  subtitle,
  isSubtitleCode,
  icon,
  thumbnail,
  right,
  action,
  isSelected,
  onPress,
  accessibilityLabel = title,
  children,
}: ListRowProps): ReactElement {
  const rowStyle = [
    rowStyles.row,
    rowStyles.fill,
    styles.row,
    Boolean(action) && styles.rowWithAction,
  ];
  const content = (
    <>
      {thumbnail && <View style={styles.thumbnail}>{thumbnail}</View>}
      {!thumbnail && icon && (
        <View style={[styles.thumbnail, styles.iconBackground]}>
          <Icon name={icon} size={22} color="textOnTint" />
        </View>
      )}
      <View style={rowStyles.fill}>
        <View style={styles.titleLine}>
          <AppText variant="bodyMedium" style={styles.title}>
            {title}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="textOnTint">
              {caption}
            </AppText>
          )}
        </View>
        {subtitle !== undefined && (
          <AppText
            variant={isSubtitleCode ? 'code' : 'label'}
            color={isSelected ? 'textOnTint' : 'textSecondary'}
            numberOfLines={2}
          >
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {right ??
        (onPress && !action && <Icon name="chevron-right" size={20} color="textSecondary" />)}
    </>
  );
  return (
    <View style={[rowStyles.container, isSelected ? styles.selected : styles.unselected]}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          accessibilityHint={subtitle}
          aria-selected={isSelected}
          onPress={onPress}
          style={rowStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 64},
  rowWithAction: {paddingRight: 0},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // No flexGrow: Yoga would then squeeze the title instead of wrapping the caption.
  title: {flexShrink: 1},
  selected: {backgroundColor: colors.accentTint},
  unselected: {backgroundColor: colors.surface},
  thumbnail: {
    minWidth: sizes.thumbnail,
    minHeight: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
  },
  iconBackground: {backgroundColor: colors.secondary},
});
