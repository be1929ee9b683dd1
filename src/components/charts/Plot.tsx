import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import AxisLabels, { type Tick } from './AxisLabels';
import { PLOT_HEIGHT, VALUE_AXIS_WIDTH } from './chartLook';

interface PlotProps {
  /** The chart in words. */
  label: string;
  ticks: Tick[];
  /** Room that the chart leaves at each end of its time axis. */
  inset?: number;
  /** Draws the chart, given the width beside its value axis. */
  children: (width: number) => ReactNode;
}

/** A chart's frame: it finds the width, holds the height, and labels the time axis. */
export default function Plot({ label, ticks, inset = 0, children }: PlotProps) {
  const [width, setWidth] = useState(0);
  return (
    <View role="img" aria-label={label} accessible onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View className="overflow-hidden" style={{ height: PLOT_HEIGHT + 20 }}>
        {width > 0 && children(width - VALUE_AXIS_WIDTH)}
      </View>
      <View style={{ marginLeft: VALUE_AXIS_WIDTH + inset, marginRight: inset }}>
        <AxisLabels ticks={ticks} />
      </View>
    </View>
  );
}
