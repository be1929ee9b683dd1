import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { EventOf } from '../../../domain/records/event';
import type { Day } from '../../../domain/time/calendar';
import { GROWTH_MEASURES, timeAxis } from '../../../domain/totals/growth';
import ChildChips from '../history/ChildChips';
import EmptyState from '../ui/EmptyState';
import Section from '../ui/Section';
import GrowthCells from './GrowthCells';
import GrowthChart from './GrowthChart';
import GrowthRow from './GrowthRow';

interface GrowthRecordProps {
  entries: EventOf<'growth'>[];
  birthDate?: Day;
}

/** The three charts, over the table of their measurements. */
export default function GrowthRecord({ entries, birthDate }: GrowthRecordProps) {
  const { t } = useTranslation();
  const axis = timeAxis(entries, birthDate);
  const header = (
    <View className="gap-4 pt-1">
      <ChildChips />
      {axis ? (
        <>
          {GROWTH_MEASURES.map((measure) => (
            <GrowthChart key={measure} entries={entries} measure={measure} axis={axis} />
          ))}
          <Section title={t('growth:table')}>
            <View aria-hidden className="px-1 pb-2">
              <GrowthCells
                variant="label"
                tone="faint"
                date={t('growth:column.date')}
                measures={GROWTH_MEASURES.map((measure) => t(`growth:column.${measure}`))}
              />
            </View>
          </Section>
        </>
      ) : (
        <EmptyState icon="ruler" title={t('growth:empty')} message={t('growth:emptyHint')} />
      )}
    </View>
  );
  return (
    <FlatList
      data={entries}
      renderItem={({ item }) => <GrowthRow entry={item} birthDate={birthDate} />}
      ListHeaderComponent={header}
      windowSize={7}
      tabIndex={0}
      contentContainerClassName="px-5 pb-6"
    />
  );
}
