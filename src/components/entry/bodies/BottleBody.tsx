import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { stepVolume } from '../../../../domain/units/amounts';
import type { VolumeUnit } from '../../../../domain/units/convert';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { changeSettings, useSettings } from '../../../store/store';
import ProductPicker from '../../content/ProductPicker';
import IconButton from '../../ui/IconButton';
import Segmented from '../../ui/Segmented';
import Toggle from '../../ui/Toggle';
import Txt from '../../ui/Txt';
import { amountField } from '../parts/amountField';
import Figure from '../parts/Figure';
import FormPart from '../parts/FormPart';

const UNITS = ['ml', 'floz'] as const;

interface BottleBodyProps {
  form: EntryForm<'bottle'>;
}

export default function BottleBody({ form }: BottleBodyProps) {
  const { t } = useTranslation();
  const { volumeUnit } = useSettings();
  const amount = amountField(form, 'volumeMl', volumeUnit);
  const step = (direction: 1 | -1) => amount.setMetric(stepVolume(amount.metric ?? 0, volumeUnit, direction));

  function switchUnit(unit: VolumeUnit) {
    amount.rereadIn(unit);
    changeSettings({ volumeUnit: unit });
  }

  return (
    <>
      <FormPart path="volumeMl" error={amount.error}>
        <View className="flex-row flex-wrap items-end justify-between gap-2">
          <Txt variant="label" tone="muted">
            {t('forms:measure.volumeMl')}
          </Txt>
          <Segmented
            label={t('forms:bottle.unit')}
            options={UNITS.map((value) => ({ value, label: t(`units:name.${value}`) }))}
            value={volumeUnit}
            onChange={switchUnit}
          />
        </View>
        <View className="flex-row flex-wrap items-center gap-3">
          <IconButton filled icon="minus" label={t('forms:bottle.less')} onPress={() => step(-1)} />
          <Figure
            large
            label={t('forms:measure.volumeMl')}
            unit={t(`units:name.${amount.shown.unit}`)}
            text={amount.shown.text}
            invalid={Boolean(amount.error)}
            onChange={(text) => amount.type({ text })}
          />
          <IconButton filled icon="plus" label={t('forms:bottle.more')} onPress={() => step(1)} />
        </View>
      </FormPart>
      <FormPart path="productName">
        <ProductPicker
          label={t('forms:bottle.product')}
          value={{ id: form.fields.productId, name: form.fields.productName }}
          error={form.error('productName')}
          onChange={({ id, name }) => form.set({ productId: id, productName: name })}
        />
      </FormPart>
      <Toggle
        label={t('forms:bottle.isFormula')}
        detail={t('forms:bottle.isFormulaDetail')}
        value={form.fields.isFormula ?? false}
        onChange={(isFormula) => form.set({ isFormula })}
      />
    </>
  );
}
