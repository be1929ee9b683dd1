import { useTranslation } from 'react-i18next';

import { DIAPER_KINDS, STOOLS } from '../../../../domain/records/event';
import type { EntryForm } from '../../../hooks/useEntryForm';
import Chip from '../../ui/Chip';
import ChipGroup from '../../ui/ChipGroup';
import FormPart from '../parts/FormPart';
import Tile from '../parts/Tile';
import TileGrid from '../parts/TileGrid';

const ICONS = { wet: 'water-outline', dirty: 'emoticon-poop-outline', both: 'water-plus-outline' } as const;

interface DiaperBodyProps {
  form: EntryForm<'diaper'>;
}

export default function DiaperBody({ form }: DiaperBodyProps) {
  const { t } = useTranslation();
  const { kind, stool } = form.fields;
  return (
    <>
      <FormPart path="kind" label={t('forms:diaper.kind')} error={form.error('kind')}>
        <TileGrid single label={t('forms:diaper.kind')}>
          {DIAPER_KINDS.map((option) => (
            <Tile
              key={option}
              role="radio"
              columns={DIAPER_KINDS.length}
              icon={ICONS[option]}
              tone="diaper"
              label={t(`events:kind.${option}`)}
              chosen={option === kind}
              onPress={() => form.set({ kind: option, stool: option === 'wet' ? undefined : stool })}
            />
          ))}
        </TileGrid>
      </FormPart>
      {kind && kind !== 'wet' && (
        <FormPart urgent>
          <ChipGroup single label={t('forms:diaper.stool')}>
            {STOOLS.map((option) => (
              <Chip
                key={option}
                role="radio"
                tone="diaper"
                label={t(`events:stool.${option}`)}
                chosen={option === stool}
                onPress={() => form.set({ stool: option === stool ? undefined : option })}
                className="grow !px-2"
              />
            ))}
          </ChipGroup>
        </FormPart>
      )}
    </>
  );
}
