import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { amountPath, retagged, tagsPath } from '../../../../../domain/entries/meals';
import { EVENT_LIMITS, type FoodDetail } from '../../../../../domain/records/event';
import { foodFields, foodsOf } from '../../../../../domain/records/eventParts';
import type { EntryForm } from '../../../../hooks/useEntryForm';
import { RevealerContext } from '../../../../hooks/useReveal';
import { allergenMark } from '../../../../i18n/describeFeeds';
import AllergenMark from '../../../allergens/AllergenMark';
import AllergenPicker from '../../../allergens/AllergenPicker';
import Icon from '../../../ui/Icon';
import IconButton from '../../../ui/IconButton';
import Tap from '../../../ui/Tap';
import TextField from '../../../ui/TextField';
import Txt from '../../../ui/Txt';
import FormPart from '../../parts/FormPart';

interface FoodRowProps {
  form: EntryForm<'meal'>;
  /** Its place among the meal's foods. */
  index: number;
  open: boolean;
  onToggle: (open: boolean) => void;
}

/** One food of the meal. A tap opens its amount and tags. */
export default function FoodRow({ form, index, open, onToggle }: FoodRowProps) {
  const { t } = useTranslation();
  const { child, earlier } = form.start;
  const details = foodsOf(form.fields);
  const detail = details[index]!;
  const { food, amount, allergens = [] } = detail;
  const [amountError, tagsError] = [form.error(amountPath(food)), form.error(tagsPath(food))];
  const expanded = open || Boolean(amountError ?? tagsError);
  const mark = allergenMark([detail], child.allergens);
  const tags = allergens.length > 0 && t('feeds:meal.taggedAlone', { tags: allergens.join(', ') });
  const summary = [amount, tags].filter(Boolean).join(' · ') || t('feeds:meal.noDetails');

  const whole = useRef<View>(null);
  const head = useRef<View>(null);
  const { reveal } = useContext(RevealerContext);
  useEffect(() => {
    if (!open) return;
    reveal(whole.current);
    // Where it does not all fit, its name stays in sight.
    reveal(head.current);
  }, [open, reveal]);

  const replaceWith = (...next: FoodDetail[]) =>
    form.set(foodFields([...details.slice(0, index), ...next, ...details.slice(index + 1)]));

  function remove() {
    if (form.texts?.[tagsPath(food)]) form.typeText(tagsPath(food), '');
    replaceWith();
    if (open) onToggle(false);
  }

  return (
    <View
      ref={whole}
      collapsable={false}
      className={`rounded-entry border bg-card ${mark ? 'border-caution' : 'border-line'}`}
    >
      <View ref={head} collapsable={false} className="flex-row items-center pr-1">
        <Tap
          aria-label={t('feeds:meal.details', { food })}
          accessibilityHint={[summary, mark].filter(Boolean).join('. ')}
          aria-expanded={expanded}
          onPress={() => onToggle(!open)}
          className="min-h-14 flex-1 flex-row items-center gap-2 py-2 pl-4"
        >
          <View className="flex-1 gap-0.5">
            <Txt variant="title">{food}</Txt>
            <Txt variant="caption" tone="muted">
              {summary}
            </Txt>
          </View>
          <Icon name={expanded ? 'chevron-up' : 'chevron-down'} />
        </Tap>
        <IconButton icon="close" tone="muted" label={t('common:remove', { name: food })} onPress={remove} />
      </View>
      <AllergenMark text={mark} className="px-4 pb-2.5" />
      {expanded && (
        <View className="gap-4 px-4 pb-4 pt-1">
          <FormPart path={amountPath(food)}>
            <TextField
              label={t('feeds:meal.amount')}
              placeholder={t('feeds:meal.amountPlaceholder')}
              value={amount ?? ''}
              limit={EVENT_LIMITS.foodAmount}
              error={amountError}
              onFocus={() => onToggle(true)}
              onChangeText={(text) => replaceWith({ ...detail, amount: text || undefined })}
            />
          </FormPart>
          <FormPart path={tagsPath(food)}>
            <AllergenPicker
              label={t('feeds:meal.tags')}
              first={child.allergens}
              value={allergens}
              onChange={(next) => replaceWith(retagged(detail, next, earlier.tags, Date.now()))}
              typed={form.texts?.[tagsPath(food)] ?? ''}
              onTyped={(text) => {
                onToggle(true);
                form.typeText(tagsPath(food), text);
              }}
              error={tagsError}
            />
          </FormPart>
          <Txt variant="caption" tone="faint">
            {t('feeds:meal.tagsRemembered')}
          </Txt>
        </View>
      )}
    </View>
  );
}
