import { useTranslation } from 'react-i18next';

import { selectChild, useChildren, useSelectedChild } from '../../store/children';
import Chip from '../ui/Chip';
import ChipGroup from '../ui/ChipGroup';

/** Chooses whose diary the app shows. With one profile there is nothing to choose, and it draws nothing. */
export default function ChildChips() {
  const { t } = useTranslation();
  const { data: children = [] } = useChildren();
  const selected = useSelectedChild();
  return children.length < 2 ? null : (
    <ChipGroup label={t('history:child')} single>
      {children.map(({ id, name }) => (
        <Chip key={id} role="radio" label={name} chosen={id === selected?.id} onPress={() => selectChild(id)} />
      ))}
    </ChipGroup>
  );
}
