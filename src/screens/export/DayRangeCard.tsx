import {parseISO} from 'date-fns/parseISO';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Card} from '@/components/common/Card';
import {ListRow} from '@/components/common/ListRow';
import {RadioRow} from '@/components/common/RadioRow';
import {Sheet} from '@/components/overlay/Sheet';
import {useEditDayCounts} from '@/hooks/useExportQueries';
import {useFormatters} from '@/hooks/useFormatters';
import type {DayRange} from '@/types/recordFilter';

type RangeEnd = keyof DayRange;

/** Moves the other end along if the range would be reversed. */
function setRangeEnd(dayRange: DayRange, end: RangeEnd, day: string | null): DayRange {
  const range = {...dayRange, [end]: day};
  const isReversed = range.firstDay && range.lastDay && range.firstDay > range.lastDay;
  return isReversed ? {firstDay: day, lastDay: day} : range;
}

interface DayRangeCardProps {
  projectId: string;
  dayRange: DayRange;
  onChange: (dayRange: DayRange) => void;
}

/** Offers only the days on which records were edited, so a range is never empty. */
export function DayRangeCard({
  projectId,
  dayRange,
  onChange,
}: DayRangeCardProps): ReactElement | null {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {data: dayCounts = [], isSuccess} = useEditDayCounts(projectId);
  const [openEnd, setOpenEnd] = useState<RangeEnd | null>(null);

  function formatDay(end: RangeEnd, day: string | null): string {
    return day === null ? t(`export.${end}.open`) : formatDate(parseISO(day));
  }

  function chooseDay(end: RangeEnd, day: string | null): void {
    onChange(setRangeEnd(dayRange, end, day));
    setOpenEnd(null);
  }

  if (isSuccess && dayCounts.length === 0) {
    return null;
  }
  return (
    <Card title={t('export.dateRange')} isPadded={false}>
      {(['firstDay', 'lastDay'] as const).map(end => (
        <ListRow
          key={end}
          icon={end === 'firstDay' ? 'calendar-start-outline' : 'calendar-end-outline'}
          title={t(`export.${end}.label`)}
          subtitle={formatDay(end, dayRange[end])}
          onPress={() => setOpenEnd(end)}
        />
      ))}
      {openEnd && (
        <Sheet
          title={t(`export.${openEnd}.label`)}
          isScrollable={false}
          onClose={() => setOpenEnd(null)}
        >
          <ScrollView style={styles.list}>
            {[{day: null, recordCount: null}, ...dayCounts].map(({day, recordCount}) => (
              <RadioRow
                key={day ?? 'open'}
                label={formatDay(openEnd, day)}
                description={
                  recordCount === null ? undefined : t('common.buildingCount', {count: recordCount})
                }
                isSelected={day === dayRange[openEnd]}
                onPress={() => chooseDay(openEnd, day)}
              />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0},
});
