import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventOf } from '../../../domain/records/event';
import type { Day } from '../../../domain/time/calendar';
import { startDayOf } from '../../../domain/totals/days';
import { GROWTH_MEASURES } from '../../../domain/totals/growth';
import { ageText, dayText } from '../../i18n/dates';
import { amountText } from '../../i18n/measures';
import { openEntry } from '../../store/entrySheet';
import { useSettings } from '../../store/store';
import Tap from '../ui/Tap';
import Txt from '../ui/Txt';
import GrowthCells from './GrowthCells';
import { measureUnit } from './measureUnit';

interface GrowthRowProps {
  entry: EventOf<'growth'>;
  birthDate?: Day;
}

function GrowthRow({ entry, birthDate }: GrowthRowProps) {
  const { t } = useTranslation();
  const { units } = useSettings();
  const day = startDayOf(entry);
  const cells = GROWTH_MEASURES.map((measure) => {
    const value = entry[measure];
    const text = value === undefined ? undefined : amountText(value, measureUnit(measure, units).unit);
    return { text, spoken: text && `${t(`growth:measure.${measure}`)} ${text}` };
  });
  const aside = [birthDate && birthDate <= day && ageText(birthDate, day), entry.atVisit && t('growth:visit')].filter(
    Boolean,
  );
  const spoken = [dayText(day), ...cells.map((cell) => cell.spoken), ...aside].filter(Boolean).join(', ');
  return (
    <Tap
      aria-label={t('growth:edit', { entry: spoken })}
      onPress={() => openEntry({ childId: entry.childId, event: entry })}
      className="min-h-14 justify-center gap-0.5 border-t border-divider px-1 py-2"
    >
      <GrowthCells date={dayText(day)} measures={cells.map(({ text }) => text ?? '–')} />
      {aside.length > 0 && (
        <Txt variant="caption" tone="faint">
          {aside.join(' · ')}
        </Txt>
      )}
    </Tap>
  );
}

export default memo(GrowthRow);
