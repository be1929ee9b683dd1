import { useTranslation } from 'react-i18next';

import { toggleStool } from '../../../../domain/entries/stools';
import { DIAPER_KINDS, STOOLS } from '../../../../domain/records/event';
import { stoolFields, stoolsOf } from '../../../../domain/records/eventParts';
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
  const { kind } = form.fields;
  const stools = stoolsOf(form.fields);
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
              onPress={() => form.set({ kind: option, ...stoolFields(option === 'wet' ? [] : stools) })}
            />
          ))}
        </TileGrid>
      </FormPart>
      {kind && kind !== 'wet' && (
        <FormPart urgent>
          <ChipGroup label={t('forms:diaper.stool')}>
            {STOOLS.map((option) => (
              <Chip
                key={option}
                role="checkbox"
                tone="diaper"
                label={t(`events:stool.${option}`)}
                chosen={stools.includes(option)}
                onPress={() => form.set(stoolFields(toggleStool(stools, option)))}
                className="grow !px-2"
              />
            ))}
          </ChipGroup>
        </FormPart>
      )}
    </>
  );
}
