import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {IconButton} from '@/components/common/IconButton';
import {RadioRow} from '@/components/common/RadioRow';
import {Sheet} from '@/components/overlay/Sheet';
import {spacing} from '@/theme/tokens';
import {RECORD_ORDERS, type RecordOrder} from '@/types/recordList';

interface SortMenuProps {
  order: RecordOrder;
  onChange: (order: RecordOrder) => void;
}

export function SortMenu({order, onChange}: SortMenuProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="sort" label={t('records.sort')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('records.sort')} onClose={() => setIsOpen(false)} isScrollable={false}>
          <ScrollView style={styles.scrollView} contentContainerStyle={styles.options}>
            {RECORD_ORDERS.map(option => (
              <RadioRow
                key={option}
                label={t(`records.orders.${option}`)}
                isSelected={option === order}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option);
                }}
              />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0},
  options: {paddingBottom: spacing.sm},
});
