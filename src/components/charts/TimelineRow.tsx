import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { HOUR, MINUTE } from '../../../domain/time/calendar';
import type { DaySummary } from '../../../domain/totals/days';
import { CLOCK_MINUTES } from '../../../domain/totals/sleep';
import { roundTo } from '../../../domain/units/convert';
import { dayText, timeText } from '../../i18n/dates';
import { volumeText } from '../../i18n/measures';
import type { Region } from '../../i18n/region';
import { useSettings } from '../../store/store';
import { palette } from '../../theme/tokens';
import Txt from '../ui/Txt';
import TimelineMark, { MARKED_TYPES, TRACK_HEIGHT, type MarkedType } from './TimelineMark';

interface TimelineRowProps {
  summary: DaySummary;
  region: Region;
}

export const clockText = (minute: number, region: Region) => timeText(minute * MINUTE, 'UTC', region);

function marksOf({ sleeps, moments }: DaySummary, type: MarkedType): { from: number; to?: number }[] {
  if (type === 'sleep') return sleeps.map((piece) => ({ from: piece.fromMinute, to: piece.toMinute }));
  return moments.filter((moment) => moment.type === type).map(({ minute }) => ({ from: minute }));
}

export default function TimelineRow({ summary, region }: TimelineRowProps) {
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

  const lanes = MARKED_TYPES.map((type) => ({ type, marks: marksOf(summary, type) })).filter(({ marks }) => marks[0]);
  const parts = lanes.map(({ type, marks }) => {
    const times = marks.map(({ from, to }) =>
      to === undefined
        ? clockText(from, region)
        : t('charts:span', { from: clockText(from, region), to: clockText(to, region) }),
    );
    return t('charts:trackPart', { type: t(`events:type.${type}`), times: times.join(', ') });
  });
  const totals = {
    day,
    formula: volumeText(summary.formulaMl, volumeUnit),
    hours: roundTo(summary.sleepMs / HOUR, 10),
  };

  return (
    <View className="gap-1">
      <Txt variant="caption" tone="muted" figures>
        {t('charts:dayTotals', totals)}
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
          {lanes.flatMap(({ type, marks }) =>
            marks.map(({ from, to = from }, index) => (
              <TimelineMark key={`${type} ${index}`} type={type} from={from / CLOCK_MINUTES} to={to / CLOCK_MINUTES} />
            )),
          )}
        </Svg>
      </View>
    </View>
  );
}
