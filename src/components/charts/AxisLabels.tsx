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

/** Each label is centred on its tick, but for those at the very ends, which stay inside the axis. */
export default function AxisLabels({ ticks }: AxisLabelsProps) {
  return (
    <View aria-hidden style={{ height: AXIS_TEXT.lineHeight }}>
      {ticks.map(({ at, label }) => {
        const textAlign = at === 0 ? 'left' : at === 1 ? 'right' : 'center';
        const marginLeft = -LABEL_WIDTH * { left: 0, center: 0.5, right: 1 }[textAlign];
        return (
          <Text
            key={at}
            allowFontScaling={false}
            style={[
              AXIS_TEXT,
              { position: 'absolute', left: `${at * 100}%`, width: LABEL_WIDTH, marginLeft, textAlign },
            ]}
          >
            {label}
          </Text>
        );
      })}
    </View>
  );
}
