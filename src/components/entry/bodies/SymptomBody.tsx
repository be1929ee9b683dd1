import { useTranslation } from 'react-i18next';

import { EVENT_LIMITS, SEVERITIES, SYMPTOMS } from '../../../../domain/records/event';
import { MINUTE } from '../../../../domain/time/calendar';
import { minuteOf } from '../../../../domain/time/picking';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { useFeedsBefore } from '../../../store/entries';
import Chip from '../../ui/Chip';
import ChipGroup from '../../ui/ChipGroup';
import TextField from '../../ui/TextField';
import FormPart from '../parts/FormPart';
import Step from '../parts/Step';
import Strip from '../parts/Strip';
import EatenBefore from './EatenBefore';
import EmergencyReminder from './EmergencyReminder';
import SameTimeAsFeed from './SameTimeAsFeed';

interface SymptomBodyProps {
  form: EntryForm<'symptom'>;
}

export default function SymptomBody({ form }: SymptomBodyProps) {
  const { t } = useTranslation();
  const { childId, startAt, symptoms = [], severity, suspectedFood = '' } = form.fields;
  // To the end of the minute shown, since a restored entry may carry seconds.
  const feeds = useFeedsBefore({ childId, atMs: minuteOf(Date.parse(startAt)) + MINUTE - 1 }).data;

  const toggle = (symptom: (typeof SYMPTOMS)[number]) =>
    form.set({ symptoms: SYMPTOMS.filter((one) => symptoms.includes(one) !== (one === symptom)) });

  return (
    <>
      {feeds && <SameTimeAsFeed form={form} meal={feeds.meal} bottle={feeds.bottle} />}
      <FormPart path="symptoms" error={form.error('symptoms')}>
        <ChipGroup label={t('forms:symptom.symptoms')}>
          {SYMPTOMS.map((symptom) => (
            <Chip
              key={symptom}
              role="checkbox"
              tone="symptom"
              label={t(`events:symptom.${symptom}`)}
              chosen={symptoms.includes(symptom)}
              onPress={() => toggle(symptom)}
              className="grow basis-[4.75rem] !px-1"
            />
          ))}
        </ChipGroup>
      </FormPart>
      <FormPart path="severity" label={t('forms:symptom.severity')} error={form.error('severity')}>
        <Strip single label={t('forms:symptom.severity')}>
          {SEVERITIES.map((step) => (
            <Step
              key={step}
              role="radio"
              tone="symptom"
              text={String(step)}
              caption={t(`events:severity.${step}`)}
              name={t('forms:symptom.severityStep', { step })}
              chosen={step === severity}
              onPress={() => form.set({ severity: step })}
            />
          ))}
        </Strip>
      </FormPart>
      {severity === 5 && <EmergencyReminder childId={childId} />}
      {feeds && <EatenBefore form={form} feeds={feeds.within} />}
      <FormPart path="suspectedFood">
        <TextField
          label={t('forms:symptom.suspectedFood')}
          value={suspectedFood}
          limit={EVENT_LIMITS.food}
          error={form.error('suspectedFood')}
          onChangeText={(text) => form.set({ suspectedFood: text || undefined })}
        />
      </FormPart>
    </>
  );
}
