import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HistoryFilter } from '../../store/insights';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import Panel from '../ui/Panel';
import TextField from '../ui/TextField';
import ChildChips from './ChildChips';
import RangeFields from './RangeFields';
import TypeChips from './TypeChips';

export type Choices = Omit<HistoryFilter, 'childId'>;

export const NO_CHOICES: Choices = { types: [], from: undefined, to: undefined, search: '' };

/** How many filters are on, apart from the search. */
export const countChoices = ({ types, from, to }: Choices): number => types.length + (from || to ? 1 : 0);

interface HistoryFiltersProps {
  value: Choices;
  onChange: (change: Partial<Choices>) => void;
}

export default function HistoryFilters({ value, onChange }: HistoryFiltersProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const count = countChoices(value);
  const backwards = value.from && value.to && value.to < value.from;
  return (
    <View className="gap-4 pt-1">
      <ChildChips />
      <TextField
        label={t('history:search')}
        placeholder={t('history:searchHint')}
        value={value.search}
        onChangeText={(search) => onChange({ search })}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        beside={
          <Chip
            icon="tune-variant"
            label={count > 0 ? String(count) : t('history:filters')}
            aria-label={count > 0 ? t('history:filtersOn', { count }) : t('history:filters')}
            aria-expanded={open}
            chosen={open || count > 0}
            onPress={() => setOpen(!open)}
          />
        }
      />
      {open && (
        <Panel>
          <TypeChips value={value.types} onChange={(types) => onChange({ types })} />
          <RangeFields
            value={value}
            onChange={onChange}
            errors={{ to: backwards ? t('rules:endBeforeStart') : undefined }}
            clearable
          />
          {count > 0 && <Button kind="quiet" label={t('history:clear')} onPress={() => onChange(NO_CHOICES)} />}
        </Panel>
      )}
    </View>
  );
}
