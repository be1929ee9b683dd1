import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { DaySummary } from '../../../domain/totals/days';
import { CLOCK_MINUTES } from '../../../domain/totals/sleep';
import { currentRegion } from '../../i18n/region';
import Panel from '../ui/Panel';
import Txt from '../ui/Txt';
import AxisLabels from './AxisLabels';
import { lanesOf } from './lanes';
import TimelineMark from './TimelineMark';
import TimelineRow, { clockText } from './TimelineRow';

interface TimelineProps {
  days: DaySummary[];
  withFormula: boolean;
}

/** The hours are labelled again after this many rows, so that they are always in sight. */
const ROWS_PER_AXIS = 7;

/** A row for each day, newest first, from midnight to midnight. */
export default function Timeline({ days, withFormula }: TimelineProps) {
  const { t } = useTranslation();
  const region = currentRegion();
  const hours = [0.25, 0.5, 0.75].map((at) => ({ at, label: clockText(at * CLOCK_MINUTES, region) }));
  return (
    <Panel>
      <Txt variant="title" heading={2}>
        {t('charts:timeline')}
      </Txt>
      <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
        {lanesOf(days).map(({ lane, title }) => (
          <View key={title} className="flex-row items-center gap-1">
            <Svg width={14} height={14} viewBox={`0 ${lane.type === 'sleep' ? 16 : 2} 14 14`}>
              <TimelineMark lane={lane} from={lane.type === 'sleep' ? 0 : 0.5} to={1} />
            </Svg>
            <Txt variant="caption" tone="muted">
              {title}
            </Txt>
          </View>
        ))}
      </View>
      <View className="gap-2.5">
        {[...days].reverse().map((summary, index) => (
          <Fragment key={summary.day}>
            {index % ROWS_PER_AXIS === 0 && <AxisLabels ticks={hours} />}
            <TimelineRow summary={summary} region={region} withFormula={withFormula} />
          </Fragment>
        ))}
      </View>
    </Panel>
  );
}
