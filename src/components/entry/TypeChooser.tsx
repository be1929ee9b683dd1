import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Child } from '../../../domain/records/child';
import { tilesOf } from '../../../domain/tiles';
import { useCurrentDay } from '../../hooks/useNow';
import { moveEntrySheet } from '../../store/entrySheet';
import Sheet from './sheet/Sheet';
import SheetHeader from './sheet/SheetHeader';
import TypeTiles from './TypeTiles';

const AROUND_THE_TILES = 100;
const ROW_HEIGHT = 88;

interface TypeChooserProps {
  child: Child;
  open: boolean;
}

async function close() {
  moveEntrySheet('closing');
  return true;
}

export default function TypeChooser({ child, open }: TypeChooserProps) {
  const { t } = useTranslation();
  const types = tilesOf(child, useCurrentDay());
  return (
    <Sheet
      label={t('forms:chooser')}
      open={open}
      height={AROUND_THE_TILES + Math.ceil(types.length / 3) * ROW_HEIGHT}
      onDismiss={close}
    >
      <SheetHeader title={t('forms:chooser')} childName={child.name} onClose={close} />
      <ScrollView className="flex-1" contentContainerClassName="px-5 pb-5 pt-2">
        <TypeTiles childId={child.id} types={types} />
      </ScrollView>
    </Sheet>
  );
}
