import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { momentText } from '../../i18n/describeCopy';
import type { Conflict } from '../../store/conflicts';
import Photo from '../photos/Photo';
import Button from '../ui/Button';
import Txt from '../ui/Txt';

interface ConflictSideProps {
  side: Conflict[number];
  /** Which record it is a copy of, for the button's name. */
  what: string;
  /** Where it was made, in words that no other side has. */
  origin: string;
  fields: { label: string; value?: string }[];
  photoIds: string[];
  paused: boolean;
  onKeep: () => void;
}

export default function ConflictSide({ side, what, origin, fields, photoIds, paused, onKeep }: ConflictSideProps) {
  const { t } = useTranslation();
  const { deleted, updatedAt } = side.record;
  const action = t(deleted ? 'sync:screen.keepDeleted' : 'sync:screen.keep');
  return (
    <View className="max-w-full grow basis-[7rem] gap-3 rounded-entry bg-sheet p-3">
      <View>
        <Txt variant="strong">{origin}</Txt>
        {Date.parse(updatedAt) > 0 && (
          <Txt variant="caption" tone="muted">
            {t('sync:screen.changed', { moment: momentText(updatedAt) })}
          </Txt>
        )}
      </View>
      <View className="grow gap-3">
        {deleted ? (
          <Txt tone="danger">{t('sync:screen.deleted')}</Txt>
        ) : (
          fields.map(({ label, value }) => (
            <View key={label}>
              <Txt variant="caption" tone="muted">
                {label}
              </Txt>
              <Txt tone={value ? 'ink' : 'faint'}>{value || t('common:notSet')}</Txt>
            </View>
          ))
        )}
        {!deleted && photoIds.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {photoIds.map((id) => (
              <Photo key={id} id={id} label={t('children:photo')} className="h-12 w-12 rounded-field" />
            ))}
          </View>
        )}
      </View>
      <Button
        kind={deleted ? 'danger' : 'plain'}
        label={action}
        aria-label={t('sync:screen.choice', { action, what, origin })}
        disabled={paused}
        onPress={onKeep}
      />
    </View>
  );
}
