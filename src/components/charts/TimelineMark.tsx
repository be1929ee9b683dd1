import { Circle, Line, Rect } from 'react-native-svg';

import { EVENT_TRAITS } from '../../../domain/eventTypes';
import { palette } from '../../theme/tokens';
import type { Lane } from './lanes';

export const TRACK_HEIGHT = 30;

interface TimelineMarkProps {
  lane: Lane;
  /** Shares of the track's width, from 0 to 1. Only a sleep has a `to`. */
  from: number;
  to?: number;
}

/** Keeps a nap of a few minutes visible. */
const LEAST_BAR = 0.003;

const percent = (share: number) => `${share * 100}%`;

/** Each type has a shape of its own, so none is told by colour alone. */
export default function TimelineMark({ lane, from, to = from }: TimelineMarkProps) {
  const [x, colour] = [percent(from), palette[lane.type]];
  const outline = { fill: 'none', stroke: colour, strokeWidth: 1.5 };
  const around = (width: number, height: number) => (
    <Rect
      x={x}
      y={9 - height / 2}
      width={width}
      height={height}
      transform={`translate(${-width / 2} 0)`}
      fill={colour}
    />
  );
  switch (EVENT_TRAITS[lane.type].mark) {
    case 'bar':
      return <Rect x={x} y={18} width={percent(Math.max(LEAST_BAR, to - from))} height={10} rx={2} fill={colour} />;
    case 'dot':
      return <Circle cx={x} cy={9} r={3.5} fill={colour} />;
    case 'ring':
      return <Circle cx={x} cy={9} r={4.5} {...outline} strokeDasharray={lane.byParent ? '2.4 2.3' : undefined} />;
    case 'line':
      return <Line x1={x} x2={x} y1={2} y2={TRACK_HEIGHT - 2} stroke={colour} strokeWidth={3} strokeLinecap="round" />;
    case 'square':
      return around(7, 7);
    case 'cross':
      return (
        <>
          {around(11, 3)}
          {around(3, 11)}
        </>
      );
    case null:
      return null;
  }
}
