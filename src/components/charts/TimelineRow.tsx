import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { HOUR, MINUTE } from '../../../domain/time/calendar';
import { totalsIn, type DaySummary } from '../../../domain/totals/days';
import { CLOCK_MINUTES } from '../../../domain/totals/sleep';
import { roundTo } from '../../../domain/units/convert';
import { dayText, timeText } from '../../i18n/dates';
import { feedLengthText } from '../../i18n/describeFeeds';
import { volumeText } from '../../i18n/measures';
import type { Region } from '../../i18n/region';
import { useSettings } from '../../store/store';
import { palette } from '../../theme/tokens';
import Txt from '../ui/Txt';
import { lanesOf } from './lanes';
import TimelineMark, { TRACK_HEIGHT } from './TimelineMark';

interface TimelineRowProps {
  summary: DaySummary;
  region: Region;
  withFormula: boolean;
}

export const clockText = (minute: number, region: Region) => timeText(minute * MINUTE, 'UTC', region);

export default function TimelineRow({ summary, region, withFormula }: TimelineRowProps) {
  const { t } = useTranslation();
  const { volumeUnit } = useSettings();
  const day = dayText(summary.day, 'short', region);
  if (!summary.logged) {
    return (
      <Txt variant="caption" tone="faint">
        {t('charts:dayEmpty', { day })}
      </Txt>
    );
  }

  const lanes = lanesOf([summary]);
  const parts = lanes.map(({ title, marks }) => {
    const times = marks.map(({ from, to }) =>
      to === undefined
        ? clockText(from, region)
        : t('charts:span', { from: clockText(from, region), to: clockText(to, region) }),
    );
    return t('charts:trackPart', { type: title, times: times.join(', ') });
  });
  const { formulaMl, otherMilkMl, breastMs } = totalsIn(volumeUnit, summary);
  const totals = [
    t(withFormula ? 'charts:dayTotals' : 'charts:daySleep', {
      day,
      formula: volumeText(formulaMl, volumeUnit),
      hours: roundTo(summary.sleepMs / HOUR, 10),
    }),
    otherMilkMl > 0 && t('charts:dayOtherMilk', { amount: volumeText(otherMilkMl, volumeUnit) }),
    breastMs > 0 && t('charts:dayBreast', { length: feedLengthText(breastMs / 1000) }),
  ];

  return (
    <View className="gap-1">
      <Txt variant="caption" tone="muted">
        {totals.filter(Boolean).join(', ')}
      </Txt>
      <View
        role="img"
        aria-label={t('charts:track', { day, parts: parts.join('. ') || t('charts:trackEmpty') })}
        accessible
        className="rounded bg-field"
      >
        <Svg width="100%" height={TRACK_HEIGHT}>
          {['25%', '50%', '75%'].map((x) => (
            <Line key={x} x1={x} x2={x} y1={0} y2={TRACK_HEIGHT} stroke={palette.line} />
          ))}
          {lanes.flatMap(({ lane, title, marks }) =>
            marks.map(({ from, to = from }, index) => (
              <TimelineMark key={`${title} ${index}`} lane={lane} from={from / CLOCK_MINUTES} to={to / CLOCK_MINUTES} />
            )),
          )}
        </Svg>
      </View>
    </View>
  );
}
