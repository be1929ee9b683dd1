import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { dayOf } from '../../../../domain/time/calendar';
import type { UnitSystem } from '../../../../domain/units/convert';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { dayText } from '../../../i18n/dates';
import { amountText } from '../../../i18n/measures';
import { usePreviousGrowth, type GrowthMeasure } from '../../../store/entries';
import { useSettings } from '../../../store/store';
import Segmented from '../../ui/Segmented';
import Toggle from '../../ui/Toggle';
import Txt from '../../ui/Txt';
import { amountField } from '../parts/amountField';
import Figure from '../parts/Figure';
import FormPart from '../parts/FormPart';

const MEASURES = [
  { measure: 'weightKg', metric: 'kg', imperial: 'lb' },
  { measure: 'heightCm', metric: 'cm', imperial: 'in' },
  { measure: 'headCm', metric: 'cm', imperial: 'in' },
] as const;

const SYSTEMS = ['metric', 'imperial'] as const;

interface GrowthBodyProps {
  form: EntryForm<'growth'>;
}

export default function GrowthBody({ form }: GrowthBodyProps) {
  const { t } = useTranslation();
  // A clinic may measure in other units than home does, so this switch lasts for one entry.
  const [units, setUnits] = useState(useSettings().units);
  const [keptInPounds, setKeptInPounds] = useState(false);
  const { childId, startAt, atVisit = false } = form.fields;
  const previous = usePreviousGrowth({ childId, atMs: Date.parse(startAt), exceptId: form.start.id }).data;
  const rows = MEASURES.map((row) => {
    const unit = keptInPounds && row.imperial === 'lb' ? row.imperial : row[units];
    return { ...row, unit, amount: amountField(form, row.measure, unit) };
  });

  function switchUnits(next: UnitSystem) {
    rows.forEach((row) => row.amount.rereadIn(row[next]));
    setKeptInPounds(rows.some((row) => row.amount.staysInPounds));
    setUnits(next);
  }

  function previousText(measure: GrowthMeasure, unit: (typeof MEASURES)[number][UnitSystem]) {
    const event = previous?.[measure];
    if (event?.[measure] === undefined) return undefined;
    const day = dayText(dayOf(Date.parse(event.startAt), event.timeZone));
    return t('forms:growth.previous', { amount: amountText(event[measure], unit), day });
  }

  return (
    <>
      <Segmented
        label={t('forms:growth.units')}
        options={SYSTEMS.map((value) => ({ value, label: t(`forms:growth.${value}`) }))}
        value={units}
        onChange={switchUnits}
      />
      {rows.map(({ measure, amount, unit }) => (
        <FormPart key={measure} path={measure} error={amount.error} fix={amount.fix}>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Txt variant="label" tone="muted">
              {t(`forms:measure.${measure}`)}
            </Txt>
            <Txt variant="caption" tone="faint" className="max-w-full">
              {previousText(measure, unit)}
            </Txt>
          </View>
          <View className="flex-row flex-wrap gap-2">
            <Figure
              label={t(`forms:measure.${measure}`)}
              unit={t(`units:name.${amount.shown.unit}`)}
              text={amount.shown.text}
              invalid={Boolean(amount.error)}
              onChange={(text) => amount.type({ text })}
            />
            {amount.shown.unit === 'lb' && (
              <Figure
                label={t('forms:growth.ounces')}
                unit={t('units:name.oz')}
                text={amount.shown.ounces ?? ''}
                invalid={Boolean(amount.error)}
                onChange={(ounces) => amount.type({ ounces })}
              />
            )}
          </View>
        </FormPart>
      ))}
      <Toggle label={t('forms:growth.atVisit')} value={atVisit} onChange={(value) => form.set({ atVisit: value })} />
    </>
  );
}
