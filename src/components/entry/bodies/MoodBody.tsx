import { useTranslation } from 'react-i18next';

import { MOODS } from '../../../../domain/records/event';
import type { EntryForm } from '../../../hooks/useEntryForm';
import FormPart from '../parts/FormPart';
import Tile from '../parts/Tile';
import TileGrid from '../parts/TileGrid';

const ICONS = {
  happy: 'emoticon-excited-outline',
  content: 'emoticon-happy-outline',
  fussy: 'emoticon-confused-outline',
  upset: 'emoticon-cry-outline',
} as const;

interface MoodBodyProps {
  form: EntryForm<'mood'>;
}

export default function MoodBody({ form }: MoodBodyProps) {
  const { t } = useTranslation();
  return (
    <FormPart path="value" label={t('forms:mood.label')} error={form.error('value')}>
      <TileGrid single label={t('forms:mood.label')}>
        {MOODS.map((value) => (
          <Tile
            key={value}
            role="radio"
            columns={MOODS.length}
            icon={ICONS[value]}
            tone="mood"
            label={t(`events:mood.${value}`)}
            chosen={value === form.fields.value}
            onPress={() => form.set({ value })}
          />
        ))}
      </TileGrid>
    </FormPart>
  );
}
