import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { stepVolume } from '../../../../../domain/units/amounts';
import type { VolumeUnit } from '../../../../../domain/units/convert';
import IconButton from '../../../ui/IconButton';
import Txt from '../../../ui/Txt';
import type { amountField } from '../../parts/amountField';
import Figure from '../../parts/Figure';
import FormPart from '../../parts/FormPart';

interface MilkAmountProps {
  milk: 'first' | 'second';
  amount: ReturnType<typeof amountField>;
  unit: VolumeUnit;
  /** A control beside the label. */
  beside: ReactNode;
}

export default function MilkAmount({ milk, amount, unit, beside }: MilkAmountProps) {
  const { t } = useTranslation();
  const path = milk === 'first' ? 'volumeMl' : 'secondVolumeMl';
  const label = t(`forms:measure.${path}`);
  const step = (direction: 1 | -1) => amount.setMetric(stepVolume(amount.metric ?? 0, unit, direction));
  return (
    <FormPart path={path} error={amount.error} urgent={milk === 'second' && !amount.shown.text}>
      <View className="flex-row flex-wrap items-end justify-between gap-2">
        <Txt variant="label" tone="muted">
          {label}
        </Txt>
        {beside}
      </View>
      <View className="flex-row flex-wrap items-center gap-3">
        <IconButton filled icon="minus" label={t(`feeds:bottle.${milk}.less`)} onPress={() => step(-1)} />
        <Figure
          large={milk === 'first'}
          label={label}
          unit={t(`units:name.${amount.shown.unit}`)}
          text={amount.shown.text}
          invalid={Boolean(amount.error)}
          onChange={(text) => amount.type({ text })}
        />
        <IconButton filled icon="plus" label={t(`feeds:bottle.${milk}.more`)} onPress={() => step(1)} />
      </View>
    </FormPart>
  );
}
