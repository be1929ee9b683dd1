import { View } from 'react-native';

import Txt, { type TxtProps } from '../ui/Txt';

interface GrowthCellsProps extends Pick<TxtProps, 'variant' | 'tone'> {
  date: string;
  measures: string[];
}

/** One line of the table of measurements. A narrow screen or large text moves the measures under the date. */
export default function GrowthCells({ date, measures, ...look }: GrowthCellsProps) {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1">
      <Txt className="grow basis-[6rem]" {...look}>
        {date}
      </Txt>
      <View className="max-w-full grow-[3] basis-[14rem] flex-row gap-1">
        {measures.map((text, column) => (
          <Txt key={column} figures className="flex-1 text-right" {...look}>
            {text}
          </Txt>
        ))}
      </View>
    </View>
  );
}
