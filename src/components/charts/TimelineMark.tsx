import { Circle, Line, Rect } from 'react-native-svg';

import { palette } from '../../theme/tokens';

export const TRACK_HEIGHT = 30;
export const MARKED_TYPES = ['sleep', 'bottle', 'meal', 'symptom'] as const;
export type MarkedType = (typeof MARKED_TYPES)[number];

interface TimelineMarkProps {
  type: MarkedType;
  /** Shares of the track's width, from 0 to 1. Only a sleep has a `to`. */
  from: number;
  to?: number;
}

/** Keeps a nap of a few minutes visible. */
const LEAST_BAR = 0.003;

const percent = (share: number) => `${share * 100}%`;

/** Each type has a shape of its own, so none is told by colour alone. */
export default function TimelineMark({ type, from, to = from }: TimelineMarkProps) {
  const [x, colour] = [percent(from), palette[type]];
  switch (type) {
    case 'sleep':
      return <Rect x={x} y={18} width={percent(Math.max(LEAST_BAR, to - from))} height={10} rx={2} fill={colour} />;
    case 'bottle':
      return <Circle cx={x} cy={9} r={3.5} fill={colour} />;
    case 'meal':
      return <Circle cx={x} cy={9} r={4.5} fill="none" stroke={colour} strokeWidth={1.5} />;
    case 'symptom':
      return <Line x1={x} x2={x} y1={2} y2={TRACK_HEIGHT - 2} stroke={colour} strokeWidth={3} strokeLinecap="round" />;
  }
}
