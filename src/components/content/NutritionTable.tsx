import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Panel from '../ui/Panel';
import Section from '../ui/Section';
import Txt from '../ui/Txt';

interface NutritionTableProps {
  /** The first row holds the headings. */
  rows: string[][];
}

export default function NutritionTable({ rows }: NutritionTableProps) {
  const { t } = useTranslation();
  const title = t('content:products.nutrition');
  return (
    <Section title={title}>
      <Panel flush role="table" aria-label={title}>
        {rows.map((cells, row) => (
          <View
            key={row}
            role="row"
            className={`flex-row gap-3 px-4 py-3 ${row > 0 ? 'border-t border-divider' : 'bg-field'}`}
          >
            {cells.map((cell, column) => (
              <Txt
                key={column}
                role={row === 0 && cell ? 'columnheader' : 'cell'}
                variant={row === 0 ? 'strong' : 'body'}
                figures={column > 0}
                className={column > 0 ? 'flex-[2] text-right' : 'flex-[3]'}
              >
                {cell}
              </Txt>
            ))}
          </View>
        ))}
      </Panel>
    </Section>
  );
}
