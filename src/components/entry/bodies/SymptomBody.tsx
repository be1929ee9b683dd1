import { useTranslation } from 'react-i18next';

import { withTyped } from '../../../../domain/entries/reaction';
import { needsReminder } from '../../../../domain/entries/symptoms';
import { SEVERITIES } from '../../../../domain/records/event';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { useKnownMedicines } from '../../../hooks/useKnownMedicines';
import { useFeedsBefore } from '../../../store/reactions';
import FormPart from '../parts/FormPart';
import Step from '../parts/Step';
import Strip from '../parts/Strip';
import EmergencyReminder from './reaction/EmergencyReminder';
import MedicineAndEnd from './reaction/MedicineAndEnd';
import SameTimeAsFeed from './reaction/SameTimeAsFeed';
import SignChoice from './reaction/SignChoice';
import SuspectedFoods from './reaction/SuspectedFoods';

interface SymptomBodyProps {
  form: EntryForm<'symptom'>;
}

export default function SymptomBody({ form }: SymptomBodyProps) {
  const { t } = useTranslation();
  const { childId, startAt, severity } = form.fields;
  const feeds = useFeedsBefore({ childId, startAt }).data ?? form.start.feeds;
  const medicines = useKnownMedicines(form.start);

  return (
    <>
      {feeds && <SameTimeAsFeed form={form} meal={feeds.meal} milk={feeds.milk} />}
      <SignChoice form={form} />
      <FormPart path="severity" label={t('reactions:severity')} error={form.error('severity')}>
        <Strip single label={t('reactions:severity')}>
          {SEVERITIES.map((step) => (
            <Step
              key={step}
              role="radio"
              tone="symptom"
              text={String(step)}
              caption={t(`events:severity.${step}`)}
              name={t('reactions:severityStep', { step })}
              chosen={step === severity}
              onPress={() => form.set({ severity: step })}
            />
          ))}
        </Strip>
      </FormPart>
      {needsReminder({ ...withTyped('ownSymptoms', form).fields, severity }) && <EmergencyReminder childId={childId} />}
      <MedicineAndEnd form={form} medicines={medicines} />
      <SuspectedFoods form={form} servings={feeds?.servings ?? []} medicines={medicines.known} />
    </>
  );
}
