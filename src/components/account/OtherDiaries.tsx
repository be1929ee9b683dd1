import { useCallback, useEffect, useState } from 'react';

import { reportError } from '../../services/crashes/reportError';
import { listOtherDiaries, type OtherDiary } from '../../store/otherDiaries';
import { useSession } from '../../store/session';
import OtherDiaryNotice from './OtherDiaryNotice';

/** Says which diaries are on the device besides the one on screen, and why. */
export default function OtherDiaries() {
  const { account } = useSession();
  const [others, setOthers] = useState<OtherDiary[]>([]);
  const refresh = useCallback(
    () => void listOtherDiaries(account).then(setOthers, (error: unknown) => reportError(error, 'diaries')),
    [account],
  );
  useEffect(refresh, [refresh]);
  return others.map((diary) => <OtherDiaryNotice key={diary.name} diary={diary} onGone={refresh} />);
}
