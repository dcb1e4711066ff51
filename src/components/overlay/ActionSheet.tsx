import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Icon, type IconName} from '@/components/common/Icon';
import {rowStyles} from '@/components/common/rowStyles';
import {RowText} from '@/components/common/RowText';
import {Touchable} from '@/components/common/Touchable';
import {spacing} from '@/theme/tokens';
import {Sheet} from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  /** Also called before the `onPress` of the chosen action. */
  onClose: () => void;
}

export function ActionSheet({title, actions, onClose}: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.list}>
        {actions.map(({label, icon, onPress, description, isDestructive}, index) => {
          const color = isDestructive ? 'accent' : 'text';
          return (
            <Touchable
              key={index}
              aria-label={label}
              accessibilityHint={description}
              onPress={() => {
                onClose();
                onPress();
              }}
              style={rowStyles.row}
            >
              <Icon name={icon} color={color} />
              <RowText label={label} description={description} color={color} />
            </Touchable>
          );
        })}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0},
  list: {paddingBottom: spacing.sm},
});
