import { Text, View } from 'react-native';

import { AXIS_TEXT } from './chartLook';

export interface Tick {
  /** From 0 at the left to 1 at the right. */
  at: number;
  label: string;
}

interface AxisLabelsProps {
  ticks: Tick[];
}

const LABEL_WIDTH = 90;
const CENTRED = {
  position: 'absolute',
  width: LABEL_WIDTH,
  marginLeft: -LABEL_WIDTH / 2,
  textAlign: 'center',
} as const;

export default function AxisLabels({ ticks }: AxisLabelsProps) {
  return (
    <View aria-hidden style={{ height: AXIS_TEXT.lineHeight }}>
      {ticks.map(({ at, label }) => (
        <Text key={at} allowFontScaling={false} style={[AXIS_TEXT, CENTRED, { left: `${at * 100}%` }]}>
          {label}
        </Text>
      ))}
    </View>
  );
}
