import type { ComponentType } from 'react';

import type { EventType } from '../../../../domain/records/event';
import type { EntryForm } from '../../../hooks/useEntryForm';
import BottleBody from './BottleBody';
import BreastfeedBody from './BreastfeedBody';
import DiaperBody from './DiaperBody';
import GrowthBody from './GrowthBody';
import MealBody from './MealBody';
import MedicineBody from './MedicineBody';
import MoodBody from './MoodBody';
import SleepBody from './SleepBody';
import SymptomBody from './SymptomBody';

interface FormKind<Type extends EventType> {
  Body: ComponentType<{ form: EntryForm<Type> }>;
  /** The sheet's height. A short form opens low, near the thumb. */
  height: number;
}

const FORMS: { [Type in EventType]: FormKind<Type> } = {
  diaper: { Body: DiaperBody, height: 720 },
  symptom: { Body: SymptomBody, height: 960 },
  sleep: { Body: SleepBody, height: 700 },
  meal: { Body: MealBody, height: 960 },
  bottle: { Body: BottleBody, height: 860 },
  mood: { Body: MoodBody, height: 620 },
  growth: { Body: GrowthBody, height: 960 },
  medicine: { Body: MedicineBody, height: 860 },
  breastfeed: { Body: BreastfeedBody, height: 860 },
};

export const formOf = <Type extends EventType>(type: Type): FormKind<Type> => FORMS[type];
