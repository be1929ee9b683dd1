import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { secondMilkFields } from '../../../../domain/entries/bottles';
import { totalMl } from '../../../../domain/records/eventParts';
import type { VolumeUnit } from '../../../../domain/units/convert';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { volumeText } from '../../../i18n/measures';
import { useSettings } from '../../../store/store';
import Button from '../../ui/Button';
import IconButton from '../../ui/IconButton';
import Segmented from '../../ui/Segmented';
import Txt from '../../ui/Txt';
import { amountField } from '../parts/amountField';
import MilkAmount from './feeds/MilkAmount';
import MilkProduct from './feeds/MilkProduct';

const UNITS = ['ml', 'floz'] as const;

interface BottleBodyProps {
  form: EntryForm<'bottle'>;
}

export default function BottleBody({ form }: BottleBodyProps) {
  const { t } = useTranslation();
  const { volumeUnit: usualUnit } = useSettings();
  const { fields, volumeUnit: unit = usualUnit } = form;
  const [first, second] = [amountField(form, 'volumeMl', unit), amountField(form, 'secondVolumeMl', unit)];
  const hasSecond = (fields.secondIsFormula ?? fields.secondVolumeMl) !== undefined;

  function switchUnit(next: VolumeUnit) {
    first.rereadIn(next);
    second.rereadIn(next);
    form.showVolumesIn(next);
  }

  function removeSecond() {
    second.type({ text: '' });
    form.set(secondMilkFields());
  }

  return (
    <>
      <MilkAmount
        milk="first"
        amount={first}
        unit={unit}
        beside={
          <Segmented
            label={t('feeds:bottle.unit')}
            options={UNITS.map((value) => ({ value, label: t(`units:name.${value}`) }))}
            value={unit}
            onChange={switchUnit}
          />
        }
      />
      <MilkProduct milk="first" form={form} value={fields} onChange={form.set} />
      {hasSecond ? (
        <View className="gap-4 border-t border-line pt-2">
          <MilkAmount
            milk="second"
            amount={second}
            unit={unit}
            beside={<IconButton icon="close" label={t('feeds:bottle.removeSecond')} onPress={removeSecond} />}
          />
          <MilkProduct
            milk="second"
            form={form}
            value={{
              productId: fields.secondProductId,
              productName: fields.secondProductName,
              isFormula: fields.secondIsFormula,
            }}
            onChange={(product) => form.set(secondMilkFields({ ...product, volumeMl: fields.secondVolumeMl }))}
          />
          {first.metric !== undefined && second.metric !== undefined && (
            <Txt variant="title" tone="bottle">
              {t('feeds:bottle.total', {
                amount: volumeText(totalMl([{ volumeMl: first.metric }, { volumeMl: second.metric }], unit), unit),
              })}
            </Txt>
          )}
        </View>
      ) : (
        <Button
          icon="plus"
          label={t('feeds:bottle.addSecond')}
          onPress={() => form.set({ secondIsFormula: !fields.isFormula })}
        />
      )}
    </>
  );
}
