import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Child } from '../../../domain/records/child';
import { moveEntrySheet } from '../../store/entrySheet';
import Sheet from './sheet/Sheet';
import SheetHeader from './sheet/SheetHeader';
import TypeTiles from './TypeTiles';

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
  return (
    <Sheet label={t('forms:chooser')} open={open} height={340} onDismiss={close}>
      <SheetHeader title={t('forms:chooser')} childName={child.name} onClose={close} />
      <ScrollView className="flex-1" contentContainerClassName="px-5 pb-5 pt-2">
        <TypeTiles childId={child.id} />
      </ScrollView>
    </Sheet>
  );
}
