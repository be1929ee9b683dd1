import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { withTimerStarted, type Side } from '../../../../../domain/entries/breastfeed';
import { BREAST_SIDES } from '../../../../../domain/records/event';
import { useAction } from '../../../../hooks/useAction';
import type { EntryForm } from '../../../../hooks/useEntryForm';
import { agoText, timeText } from '../../../../i18n/dates';
import { onSide } from '../../../../i18n/describeFeeds';
import ErrorText from '../../../ui/ErrorText';
import Txt from '../../../ui/Txt';
import Tile from '../../parts/Tile';
import TileGrid from '../../parts/TileGrid';
import TypedMinutes from './TypedMinutes';

interface StartTimerProps {
  form: EntryForm<'breastfeed'>;
}

/** A new breastfeed. A side's button saves it with its timer running. */
export default function StartTimer({ form }: StartTimerProps) {
  const { t } = useTranslation();
  const { fields, typed, texts, now, start } = form;
  const last = start.earlier.breastfeed;
  const started = (side: Side, at: number) =>
    withTimerStarted({ fields, typed, texts }, side, start.initial.fields.startAt, at);
  const begin = useAction(async (side: Side) => form.saveAs(started(side, Date.now())));

  const preview = started('left', now)?.fields;
  const since = Date.parse(preview?.timerSince ?? '');
  const detailOf = (side: Side) =>
    [
      side === last?.lastSide && t('feeds:breastfeed.wasLast'),
      since < now && t('feeds:breastfeed.startsFrom', { time: timeText(since, fields.timeZone) }),
    ]
      .filter(Boolean)
      .join(' · ');
  const ago = last ? agoText(Date.parse(last.startAt), now).toLowerCase() : '';

  return (
    <>
      <View className="gap-2">
        {last && (
          <Txt variant="strong" tone="breastfeed">
            {last.lastSide
              ? t('feeds:breastfeed.lastTime', { ...onSide(last.lastSide), ago })
              : t('feeds:breastfeed.lastTimeNoSide', { ago })}
          </Txt>
        )}
        {preview && (
          <TileGrid label={t('feeds:breastfeed.timer')}>
            {BREAST_SIDES.map((side) => (
              <Tile
                key={side}
                columns={2}
                icon="play-circle"
                tone="breastfeed"
                label={t('feeds:breastfeed.start', onSide(side))}
                detail={detailOf(side)}
                onPress={() => begin.run(side)}
              />
            ))}
          </TileGrid>
        )}
        <ErrorText message={begin.error} />
      </View>
      <TypedMinutes form={form} label={preview && t('feeds:breastfeed.orType')} />
    </>
  );
}
