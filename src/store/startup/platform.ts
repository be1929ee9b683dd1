import { t } from '../../i18n/i18n';
import { askToKeepStorage, startWaitingRelease, watchReleases } from '../../services/device/release';
import { keepPhotosTidy } from '../../services/photos/keepTidy';
import { toast } from '../../services/toast';

/** Runs once, after the diary has opened. */
export function startPlatform(): void {
  keepPhotosTidy();
  // A browser may refuse any of these, and the app works without them.
  void Promise.allSettled([
    askToKeepStorage(),
    startWaitingRelease(),
    watchReleases(() => toast(t('release:downloaded'))),
  ]);
}
