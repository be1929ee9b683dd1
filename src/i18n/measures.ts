import { amountIn, type Unit } from '../../domain/units/amounts';
import type { UnitSystem, VolumeUnit } from '../../domain/units/convert';
import { t } from './i18n';

/** A stored, metric value in any unit: "4.25 fl oz", "12 lb", "7 lb 4.5 oz". */
export function amountText(metric: number, unit: Unit): string {
  const { text, ounces } = amountIn(unit, metric);
  if (!ounces) return t('units:amount', { value: text, unit: t(`units:name.${unit}`) });
  if (text === '0') return t('units:amount', { value: ounces, unit: t('units:name.oz') });
  return t('units:poundsOunces', { pounds: text, ounces });
}

export const volumeText = (ml: number, unit: VolumeUnit): string => amountText(ml, unit);

export const weightText = (kg: number, units: UnitSystem): string => amountText(kg, units === 'metric' ? 'kg' : 'lb');

export const lengthText = (cm: number, units: UnitSystem): string => amountText(cm, units === 'metric' ? 'cm' : 'in');

export const yesOrNo = (value: boolean): string => t(value ? 'events:yes' : 'events:no');
