import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';

import type { EventOf } from '../../../domain/records/event';
import { growthLine, type GrowthMeasure, type TimeAxis } from '../../../domain/totals/growth';
import { roundScale } from '../../../domain/totals/scale';
import { dayText } from '../../i18n/dates';
import { amountText } from '../../i18n/measures';
import { useSettings } from '../../store/store';
import { palette } from '../../theme/tokens';
import { chartLook } from '../charts/chartLook';
import Plot from '../charts/Plot';
import Panel from '../ui/Panel';
import Txt from '../ui/Txt';
import { measureUnit } from './measureUnit';

interface GrowthChartProps {
  entries: EventOf<'growth'>[];
  measure: GrowthMeasure;
  axis: TimeAxis;
}

const INSET = 26;
/** In the axis's unit: keeps every point off the chart's top and bottom edges. */
const HEADROOM = 0.25;
const VISIT_POINT = {
  dataPointShape: 'rectangular',
  dataPointWidth: 9,
  dataPointHeight: 9,
  dataPointColor: palette.action,
};

export default function GrowthChart({ entries, measure, axis }: GrowthChartProps) {
  const { t } = useTranslation();
  const { unit, convert } = measureUnit(measure, useSettings().units);
  const points = growthLine(entries, measure, axis);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  const values = points.map(({ value }) => convert(value));
  const scale = roundScale(Math.min(...values) - HEADROOM, Math.max(...values) + HEADROOM, 0.5);
  const name = t(`growth:measure.${measure}`);
  const latest = amountText(last.value, unit);
  const label = t('growth:chartLabel', {
    measure: name,
    count: points.length,
    first: amountText(first.value, unit),
    last: latest,
  });
  const ticks = axis.ticks.map((tick, index) => ({
    at: axis.ticks.length === 1 ? 0.5 : index / (axis.ticks.length - 1),
    label: typeof tick === 'number' ? String(tick) : dayText(tick),
  }));

  return (
    <Panel>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Txt variant="title" heading={2} className="shrink">
          {t('growth:chartTitle', { measure: name, unit: t(`units:name.${unit}`) })}
        </Txt>
        <Txt variant="title" tone="growth">
          {latest}
        </Txt>
      </View>
      <Plot label={label} ticks={ticks} inset={INSET}>
        {(width) => {
          const span = width - 2 * INSET;
          // The library places a point by the space after the one before, which here is the time between them.
          const data = points.map(({ at, value, atVisit }, index) => ({
            value: convert(value) - scale.min,
            spacing: ((points[index + 1]?.at ?? at) - at) * span,
            ...(atVisit && VISIT_POINT),
          }));
          return (
            <LineChart
              {...chartLook(scale, width)}
              data={data}
              initialSpacing={INSET + first.at * span}
              endSpacing={INSET}
              color={palette.growth}
              dataPointsColor={palette.growth}
              dataPointsRadius={3.5}
            />
          );
        }}
      </Plot>
      <View className="-mt-2 flex-row flex-wrap justify-between gap-x-4">
        <Txt variant="caption" tone="faint">
          {t(`growth:axis.${axis.unit}`)}
        </Txt>
        {points.some((point) => point.atVisit) && (
          <View className="flex-row items-center gap-1.5">
            <View className="h-2 w-2 bg-action" />
            <Txt variant="caption" tone="faint">
              {t('growth:visit')}
            </Txt>
          </View>
        )}
      </View>
    </Panel>
  );
}
