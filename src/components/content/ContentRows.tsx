import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';
import LinkRow from '../ui/LinkRow';
import Panel from '../ui/Panel';

const ROWS_AT_ONCE = 30;

interface ContentRowsProps<Item> {
  items: Item[];
  row: (item: Item) => ComponentProps<typeof LinkRow>;
}

export default function ContentRows<Item extends { id: string }>({ items, row }: ContentRowsProps<Item>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  return (
    <>
      <Panel flush>
        {items.slice(0, shown).map((item) => (
          <LinkRow key={item.id} {...row(item)} />
        ))}
      </Panel>
      {items.length > shown && <Button label={t('content:showMore')} onPress={() => setShown(shown + ROWS_AT_ONCE)} />}
    </>
  );
}
