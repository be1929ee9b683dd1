import { useTranslation } from 'react-i18next';

import { BREAST_SIDES } from '../../../../domain/records/event';
import { parseTypedNumber } from '../../../../domain/units/typedNumber';
import type { EntryForm } from '../../../hooks/useEntryForm';
import Figure from '../parts/Figure';
import FormPart from '../parts/FormPart';

interface BreastfeedBodyProps {
  form: EntryForm<'breastfeed'>;
}

export default function BreastfeedBody({ form }: BreastfeedBodyProps) {
  const { t } = useTranslation();
  return BREAST_SIDES.map((side) => {
    const path = `${side}Seconds` as const;
    return (
      <FormPart key={side} path={path} label={t(`events:field.${side}`)} error={form.error(path)}>
        <Figure
          label={t(`events:field.${side}`)}
          unit={t('forms:time.minutes')}
          text={String((form.fields[path] ?? 0) / 60 || '')}
          invalid={Boolean(form.error(path))}
          onChange={(text) => form.set({ [path]: (parseTypedNumber(text, { whole: true }) ?? 0) * 60 })}
        />
      </FormPart>
    );
  });
}
