import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  doubtAbout,
  readBreastfeed,
  secondsField,
  secondsOn,
  type Side,
} from '../../../../../domain/entries/breastfeed';
import { BREAST_SIDES } from '../../../../../domain/records/event';
import { roundTo } from '../../../../../domain/units/convert';
import type { EntryForm } from '../../../../hooks/useEntryForm';
import { onSide } from '../../../../i18n/describeFeeds';
import Chip from '../../../ui/Chip';
import ChipGroup from '../../../ui/ChipGroup';
import Txt from '../../../ui/Txt';
import Figure from '../../parts/Figure';
import FormPart from '../../parts/FormPart';

interface TypedMinutesProps {
  form: EntryForm<'breastfeed'>;
  label?: string;
}

export default function TypedMinutes({ form, label }: TypedMinutesProps) {
  const { t } = useTranslation();
  const { fields, texts, now } = form;
  const read = readBreastfeed(form, now).fields;

  function shownOn(side: Side): string {
    // A side that is still being timed has no minutes yet.
    if (fields.timer === side && (doubtAbout(fields, now) || read.timer)) return '';
    return String(roundTo(secondsOn(side, fields, now) / 60, 10) || '');
  }

  return (
    <>
      <View className="gap-2">
        {label ? <Txt tone="muted">{label}</Txt> : null}
        <View className="flex-row flex-wrap gap-2">
          {BREAST_SIDES.map((side) => {
            const path = secondsField(side);
            const name = t('feeds:breastfeed.minutes', { side: t(`feeds:breastfeed.side.${side}`) });
            return (
              <View key={side} className="grow basis-[8rem]">
                <FormPart path={path} label={name} error={form.error(path)}>
                  <View className="flex-row">
                    <Figure
                      label={name}
                      unit={t('forms:time.minutes')}
                      text={texts?.[path] ?? shownOn(side)}
                      invalid={Boolean(form.error(path))}
                      onChange={(text) => form.typeText(path, text)}
                    />
                  </View>
                </FormPart>
              </View>
            );
          })}
        </View>
      </View>
      {!fields.timer && read.leftSeconds && read.rightSeconds ? (
        <ChipGroup single label={t('feeds:breastfeed.lastSide')}>
          {BREAST_SIDES.map((side) => (
            <Chip
              key={side}
              role="radio"
              tone="breastfeed"
              label={t(`feeds:breastfeed.side.${side}`)}
              aria-label={t('feeds:breastfeed.endedOn', onSide(side))}
              chosen={fields.lastSide === side}
              onPress={() => form.set({ lastSide: side })}
              className="grow"
            />
          ))}
        </ChipGroup>
      ) : null}
    </>
  );
}
