import { useTranslation } from 'react-i18next';

import { runningSide, secondsOn, type Side, type Timing } from '../../../../../domain/entries/breastfeed';
import { useDetail } from '../../../../hooks/useDetail';
import { useOneTap } from '../../../../hooks/useOneTap';
import { onSide, stopwatchText } from '../../../../i18n/describeFeeds';
import { palette } from '../../../../theme/tokens';
import Tap from '../../../ui/Tap';
import Txt from '../../../ui/Txt';

interface TimerSideProps {
  side: Side;
  feed: Timing;
  now: number;
  onMove: () => Promise<void>;
}

/** A side's time so far. A tap brings the timer to it. */
export default function TimerSide({ side, feed, now, onMove }: TimerSideProps) {
  const { t } = useTranslation();
  const reading = stopwatchText(secondsOn(side, feed, now));
  const { id, described } = useDetail(reading);
  const chosen = feed.timer === side;
  const action = chosen ? 'timing' : runningSide(feed) ? 'switchTo' : 'resume';
  return (
    <Tap
      aria-label={t(`feeds:breastfeed.${action}`, onSide(side))}
      chosen={chosen}
      onPress={useOneTap(onMove)}
      className="min-h-14 grow basis-[3.5rem] items-center justify-center rounded-entry border px-2 py-1"
      style={{
        backgroundColor: palette[chosen ? 'breastfeed' : 'field'],
        borderColor: palette[chosen ? 'breastfeed' : 'line'],
      }}
      {...described}
    >
      <Txt variant="label" tone={chosen ? 'on-action' : 'muted'}>
        {t(`feeds:breastfeed.side.${side}`)}
      </Txt>
      <Txt id={id} variant="large" tone={chosen ? 'on-action' : 'ink'}>
        {reading}
      </Txt>
    </Tap>
  );
}
