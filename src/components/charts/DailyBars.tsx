import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';

import type { DaySummary } from '../../../domain/totals/days';
import { roundScale } from '../../../domain/totals/scale';
import { dayText } from '../../i18n/dates';
import { palette, type Tone } from '../../theme/tokens';
import Txt from '../ui/Txt';
import { chartLook, PLOT_HEIGHT } from './chartLook';
import Plot from './Plot';

interface DailyBarsProps {
  title: string;
  tone: Tone;
  days: DaySummary[];
  amountOf: (day: DaySummary) => number;
}

const BAR_SHARE = 0.7;
/** A total of zero is drawn this high, to tell it from a day with no entries. */
const ZERO_HEIGHT = 2;

export default function DailyBars({ title, tone, days, amountOf }: DailyBarsProps) {
  const { t } = useTranslation();
  const scale = roundScale(0, Math.max(...days.map(amountOf)));
  const least = (scale.max * ZERO_HEIGHT) / PLOT_HEIGHT;
  const every = Math.ceil(days.length / 4);
  const ticks = days.flatMap(({ day }, index) =>
    (days.length - 1 - index) % every === 0
      ? [{ at: (index + BAR_SHARE / 2) / days.length, label: dayText(day, 'short') }]
      : [],
  );
  return (
    <View className="gap-1">
      <Txt variant="strong" tone={tone}>
        {title}
      </Txt>
      <Plot label={t('charts:barsLabel', { title })} ticks={ticks}>
        {(width) => {
          const gap = (width / days.length) * (1 - BAR_SHARE);
          return (
            <BarChart
              {...chartLook(scale, width)}
              data={days.map((day) =>
                day.logged ? { value: Math.max(least, amountOf(day)) } : { value: 0, frontColor: 'transparent' },
              )}
              frontColor={palette[tone]}
              barWidth={(width / days.length) * BAR_SHARE}
              spacing={gap}
              initialSpacing={0}
              barBorderTopLeftRadius={3}
              barBorderTopRightRadius={3}
              disablePress
            />
          );
        }}
      </Plot>
    </View>
  );
}
