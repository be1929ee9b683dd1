import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { distinct } from '../../../../../domain/entries/foods';
import {
  hasSign,
  isUrgent,
  shortList,
  signFields,
  signKey,
  signsOf,
  SYMPTOM_GROUPS,
  type Sign,
} from '../../../../../domain/entries/symptoms';
import type { EntryForm } from '../../../../hooks/useEntryForm';
import { signText } from '../../../../i18n/reactionText';
import Chip from '../../../ui/Chip';
import ChipGroup from '../../../ui/ChipGroup';
import FormPart from '../../parts/FormPart';
import TypedListField from './TypedListField';

const CELL = 'min-w-[4.5rem] grow !rounded-entry !px-2';
/** Room for the longest word of an urgent sign, whose name takes two lines. */
const URGENT_WIDTH = 80;
const URGENT_PAIRS = [SYMPTOM_GROUPS.urgent.slice(0, 2), SYMPTOM_GROUPS.urgent.slice(2)];
const OWN_OFFERED = 6;

interface SignChoiceProps {
  form: EntryForm<'symptom'>;
}

/** The profile's usual signs, then the urgent ones. The rest open below, so that nothing moves under a thumb. */
export default function SignChoice({ form }: SignChoiceProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [open, setOpen] = useState(false);
  // Typed words are never out of sight.
  if (!open && (form.texts?.ownSymptoms || form.problem('ownSymptoms'))) setOpen(true);
  const { usualSigns } = form.start;
  const chosen = signsOf(form.fields);
  const short = shortList(usualSigns);
  const beyond = (signs: Sign[]) => signs.filter((sign) => !hasSign(short, sign) && !isUrgent(sign.symptom));
  const ownWords = (signs: Sign[]) => beyond(signs).filter(({ words }) => words);
  const own = distinct([...ownWords(usualSigns).slice(0, OWN_OFFERED), ...ownWords(chosen)], signKey);

  const chip = (sign: Sign, className = CELL) => {
    const isChosen = hasSign(chosen, sign);
    const toggled = isChosen ? chosen.filter((one) => !hasSign([sign], one)) : [...chosen, sign];
    return (
      <Chip
        key={signKey(sign)}
        role="checkbox"
        tone="symptom"
        label={signText(sign)}
        chosen={isChosen}
        onPress={() => form.set(signFields(toggled))}
        className={className}
      />
    );
  };

  return (
    <>
      <FormPart path="symptoms" error={form.error('symptoms')}>
        <ChipGroup label={t('reactions:symptoms')}>
          {[...short, ...(open ? [] : beyond(chosen))].map((sign) => chip(sign))}
          <Chip
            label={t('reactions:more')}
            aria-label={t('reactions:moreSymptoms')}
            aria-expanded={open}
            endIcon={open ? 'chevron-up' : 'chevron-down'}
            onPress={() => setOpen(!open)}
            className={CELL}
          />
        </ChipGroup>
        <View role="group" aria-label={t('reactions:group.urgent')} className="flex-row flex-wrap gap-2">
          {URGENT_PAIRS.map((pair) => (
            <View
              key={pair[0]}
              className="max-w-full grow flex-row flex-wrap gap-2 web:min-w-[min(10.5rem,100%)]"
              style={{ flexBasis: 2 * URGENT_WIDTH * fontScale + 8 }}
            >
              {pair.map((symptom) => (
                <View key={symptom} className="grow web:min-w-[5rem]" style={{ flexBasis: URGENT_WIDTH * fontScale }}>
                  {chip({ symptom }, 'grow !rounded-entry !px-1 !py-1')}
                </View>
              ))}
            </View>
          ))}
        </View>
      </FormPart>
      {open && (
        <>
          {(['skin', 'stomach', 'rest'] as const).map((group) => {
            const listed = beyond(signsOf({ symptoms: [...SYMPTOM_GROUPS[group]] }));
            const signs = group === 'rest' ? [...listed, ...own] : listed;
            return (
              signs.length > 0 && (
                <FormPart key={group} urgent={group === 'skin'}>
                  <ChipGroup label={t(`reactions:group.${group}`)}>
                    {signs.map((sign) => chip(sign, '!rounded-entry'))}
                  </ChipGroup>
                </FormPart>
              )
            );
          })}
          <TypedListField
            form={form}
            path="ownSymptoms"
            label={t('reactions:ownWords')}
            addLabel={t('reactions:addOwnWords')}
          />
        </>
      )}
    </>
  );
}
