import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  doubtAbout,
  isForgotten,
  moveTimer,
  runningSide,
  secondsOn,
  type Breastfeed,
  type Timing,
} from '../../../../../domain/entries/breastfeed';
import { BREAST_SIDES } from '../../../../../domain/records/event';
import type { EntryForm } from '../../../../hooks/useEntryForm';
import { useSecond } from '../../../../hooks/useNow';
import { useOneTap } from '../../../../hooks/useOneTap';
import { feedLengthText, onSide } from '../../../../i18n/describeFeeds';
import { savedText, shortWhenText } from '../../../../i18n/entryText';
import { tick } from '../../../../services/device/haptics';
import { hideToast, toast, toastSaved } from '../../../../services/toast';
import { openEntry } from '../../../../store/entrySheet';
import { moveStoredTimer } from '../../../../store/feeds';
import { wash } from '../../../../theme/tokens';
import Button from '../../../ui/Button';
import IconButton from '../../../ui/IconButton';
import Txt from '../../../ui/Txt';
import TimerSide from './TimerSide';

interface BreastTimerProps {
  feed: Breastfeed;
  childName: string;
  /** The entry's form, where the timer stands in it and not on Today. End then saves that too. */
  form?: EntryForm<'breastfeed'>;
}

export default function BreastTimer({ feed, childName, form }: BreastTimerProps) {
  const { t } = useTranslation();
  const now = useSecond();
  const running = runningSide(feed);
  const doubt = doubtAbout(feed, now);
  const askForMinutes = () => openEntry({ childId: feed.childId, event: feed });

  async function move(to: Timing['timer']) {
    // A phone that has just woken may not have drawn the question yet.
    if (doubtAbout(feed, Date.now())) return form ? undefined : askForMinutes();
    if (!to && form) {
      const { fields, typed, texts, from } = form;
      return form.saveAs({ fields: { ...fields, ...moveTimer(fields, undefined, Date.now()) }, typed, texts, from });
    }
    // The Undo on offer is for the timer as it was.
    hideToast();
    const saved = await moveStoredTimer(feed.id, to);
    if (!saved) toast(t('feeds:breastfeed.alreadyEnded'));
    else if (to && !saved.clashed) tick();
    else toastSaved(savedText(saved.record, childName, true, Date.now()), saved);
  }
  const end = useOneTap(() => move(undefined));
  const pause = useOneTap(() => move(running ? 'paused' : (feed.lastSide ?? 'left')));

  const total = secondsOn('left', feed, now) + secondsOn('right', feed, now);
  const title = t(`feeds:breastfeed.${doubt === 'forgotten' ? 'howLong' : running ? 'running' : 'paused'}`);
  const since = t('forms:quick.since', { when: shortWhenText(Date.parse(feed.startAt), feed.timeZone, now) });

  return (
    <View
      role="group"
      aria-label={t('feeds:breastfeed.timer')}
      className="gap-2 rounded-entry p-3"
      style={{ backgroundColor: wash('breastfeed') }}
    >
      <View className="flex-row flex-wrap items-center gap-3 pl-1">
        <View className="grow basis-[8rem] gap-0.5">
          <Txt variant="title" tone="breastfeed">
            {title}
          </Txt>
          <Txt tone="muted">{doubt ? since : `${since} · ${feedLengthText(total)}`}</Txt>
        </View>
        {!doubt && (
          <Button
            label={t('feeds:breastfeed.endShort')}
            aria-label={t('feeds:breastfeed.end')}
            icon="stop"
            onPress={end}
          />
        )}
        {doubt && !form && (
          <Button label={t('feeds:breastfeed.setMinutes')} onPress={askForMinutes} className="max-w-full" />
        )}
      </View>
      {doubt && running && (
        <Txt tone="caution" className="px-1">
          {t(`feeds:breastfeed.doubt.${doubt}`, onSide(running))}
        </Txt>
      )}
      {!doubt && !isForgotten(feed, now) && (
        <View className="flex-row flex-wrap items-center gap-2">
          {BREAST_SIDES.map((side) => (
            <TimerSide key={side} side={side} feed={feed} now={now} onMove={() => move(side)} />
          ))}
          <IconButton
            filled
            icon={running ? 'pause' : 'play'}
            label={t(running ? 'feeds:breastfeed.pause' : 'forms:draft.resume')}
            onPress={pause}
          />
        </View>
      )}
    </View>
  );
}
