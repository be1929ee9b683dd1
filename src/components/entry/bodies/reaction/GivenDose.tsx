import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { givenAt, givenPath, type Given } from '../../../../../domain/entries/given';
import { isTooFarAhead } from '../../../../../domain/entries/times';
import { isoOf } from '../../../../../domain/entries/values';
import { minuteOf } from '../../../../../domain/time/picking';
import type { EntryForm } from '../../../../hooks/useEntryForm';
import type { Medicines } from '../../../../hooks/useKnownMedicines';
import Button from '../../../ui/Button';
import Chip from '../../../ui/Chip';
import IconButton from '../../../ui/IconButton';
import Notice from '../../../ui/Notice';
import Panel from '../../../ui/Panel';
import Txt from '../../../ui/Txt';
import FormPart from '../../parts/FormPart';
import MomentFields from '../../parts/MomentFields';
import MedicineFields from '../MedicineFields';

interface GivenDoseProps {
  form: EntryForm<'symptom'>;
  given: Given;
  place: number;
  medicines: Medicines;
  onChange: (more: Partial<Given>) => void;
  onRepeat: () => void;
  onRemove: () => void;
}

export default function GivenDose({ form, given, place, medicines, onChange, onRepeat, onRemove }: GivenDoseProps) {
  const { t } = useTranslation();
  const { fields, now } = form;
  const { from } = given;
  const at = Date.parse(givenAt(given, fields));
  // A dose that took an earlier reaction's time may have been given just now, so that time is brought into sight.
  const [isBackdated] = useState(!given.startAt && at < Date.parse(given.addedAt) && Boolean(given.medicine));
  if (from && given.removed) {
    return (
      <Notice tone="caution" message={t('medicines:given.removed', { medicine: from.medicine })}>
        <Button label={t('medicines:given.keep')} onPress={() => onChange({ removed: undefined })} />
      </Notice>
    );
  }

  const title = t('medicines:given.place', { place });
  const timePath = givenPath(given, 'startAt');
  const error = form.error(timePath);
  const start = Date.parse(fields.startAt);
  const setAt = (ms: number) => onChange({ startAt: isoOf(ms) });
  // The other parent goes by a saved dose's time, so it never moves unasked.
  const shift = from && form.from && given.startAt === from.startAt ? start - Date.parse(form.from.startAt) : 0;

  return (
    <Panel role="group" aria-label={title} className="!gap-3 !rounded-entry !border-line !p-3">
      <View className="-my-2 -mr-2 flex-row items-center">
        <Txt variant="strong" tone="medicine" className="flex-1">
          {title}
        </Txt>
        <IconButton icon="close" tone="muted" label={t('medicines:given.remove', { place })} onPress={onRemove} />
      </View>
      <FormPart urgent={!given.medicine && !given.dose}>
        <MedicineFields
          form={form}
          value={given}
          medicines={from ? undefined : medicines}
          pathOf={(field) => givenPath(given, field)}
          onChange={onChange}
        />
      </FormPart>
      <FormPart path={timePath} error={error}>
        <MomentFields
          labels={{ date: t('medicines:given.date'), time: t('medicines:given.time') }}
          value={at}
          from={at}
          context={{ zone: fields.timeZone, now }}
          invalid={Boolean(error)}
          onChange={setAt}
          onUnfinished={() => form.leftUnfinished(timePath)}
        />
        {shift === 0 && at < minuteOf(start) && <Txt tone="caution">{t('medicines:given.beforeStart')}</Txt>}
      </FormPart>
      {shift !== 0 && (
        <Notice tone="caution" message={t('medicines:given.stays')}>
          {!isTooFarAhead(at + shift, now) && (
            <Button label={t('medicines:given.follow')} onPress={() => setAt(at + shift)} />
          )}
        </Notice>
      )}
      <FormPart urgent={isBackdated}>
        <View className="flex-row flex-wrap gap-2">
          {at !== minuteOf(now) && (
            <Chip label={t('medicines:given.now')} onPress={() => setAt(minuteOf(Date.now()))} className="grow" />
          )}
          {at !== start && <Chip label={t('medicines:given.atStart')} onPress={() => setAt(start)} className="grow" />}
          {given.medicine ? (
            <Chip icon="plus" label={t('medicines:given.again')} onPress={onRepeat} className="grow" />
          ) : null}
        </View>
      </FormPart>
    </Panel>
  );
}
