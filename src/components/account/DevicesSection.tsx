import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { USE_NOTED_EVERY_MS, type WayIn } from '../../../domain/api/devices';
import { dayOf } from '../../../domain/time/calendar';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useToWelcome } from '../../hooks/useToWelcome';
import { useWaysIn } from '../../hooks/useWaysIn';
import { agoText, dayText, timeText } from '../../i18n/dates';
import { currentRegion } from '../../i18n/region';
import { passkeysWork } from '../../services/device/passkeys';
import { addPasskey, confirmSignOut } from '../../store/accountActions';
import { confirmDeviceRemoval, confirmPasskeyRemoval } from '../../store/devices';
import { useSession } from '../../store/session';
import Button from '../ui/Button';
import Loading from '../ui/Loading';
import Panel from '../ui/Panel';
import Section from '../ui/Section';
import Txt from '../ui/Txt';
import WayInRow from './WayInRow';

function Lists() {
  const { t } = useTranslation();
  const now = useNow();
  const toWelcome = useToWelcome();
  const { waysIn, error, refresh } = useWaysIn(now);
  const retrying = useAction(refresh);
  const adding = useAction(() => addPasskey().then(refresh));

  if (!waysIn) {
    return (
      <Section title={t('devices:title')}>
        <Panel>
          {error ? <Txt tone="caution">{t('devices:loadFailed', { why: error })}</Txt> : <Loading />}
          {error ? <Button label={t('common:retry')} busy={retrying.busy} onPress={() => retrying.run()} /> : null}
        </Panel>
      </Section>
    );
  }

  const { zone } = currentRegion();
  const lastUse = ({ usedMs }: WayIn) => {
    if (usedMs === null) return [];
    return [now - usedMs <= USE_NOTED_EVERY_MS ? t('devices:inUse') : t('devices:used', { ago: agoText(usedMs, now) })];
  };
  const start = ({ createdMs }: WayIn, wording: 'signedIn' | 'passkey.added') => {
    if (createdMs === null) return [];
    return [t(`devices:${wording}`, { day: dayText(dayOf(createdMs, zone)), time: timeText(createdMs, zone) })];
  };
  const { thisDevice, devices, passkeys } = waysIn;
  const isHere = ({ id }: WayIn) => id === thisDevice;

  return (
    <>
      <Section title={t('devices:title')}>
        <Panel role="list" aria-label={t('devices:title')}>
          {[...devices.filter(isHere), ...devices.filter((device) => !isHere(device))].map((device) => {
            const details = [
              ...(isHere(device) ? [t('devices:thisOne')] : lastUse(device)),
              ...start(device, 'signedIn'),
            ];
            const remove = () => confirmDeviceRemoval(device, details.join('\n')).then(refresh);
            return (
              <WayInRow
                key={device.id}
                icon={isHere(device) ? 'cellphone-check' : 'cellphone'}
                name={device.name ?? t('devices:unnamed')}
                details={details}
                onRemove={isHere(device) ? () => confirmSignOut().then(toWelcome) : remove}
              />
            );
          })}
        </Panel>
      </Section>
      {(passkeys.length > 0 || passkeysWork()) && (
        <Section title={t('devices:passkey.title')}>
          <Panel>
            {passkeys.length === 0 ? (
              <Txt tone="muted">{t('devices:passkey.none')}</Txt>
            ) : (
              <View role="list" aria-label={t('devices:passkey.title')} className="gap-4">
                {passkeys.map((passkey) => {
                  const details = [...lastUse(passkey), ...start(passkey, 'passkey.added')];
                  const name = passkey.name
                    ? t('devices:passkey.named', { name: passkey.name })
                    : t('devices:passkey.unnamed');
                  const remove = () => confirmPasskeyRemoval(passkey, [name, ...details].join('\n')).then(refresh);
                  return (
                    <WayInRow key={passkey.id} icon="key-outline" name={name} details={details} onRemove={remove} />
                  );
                })}
              </View>
            )}
            {passkeysWork() && (
              <Button
                label={t('account:addPasskey')}
                icon="key-outline"
                busy={adding.busy}
                onPress={() => adding.run()}
              />
            )}
          </Panel>
        </Section>
      )}
    </>
  );
}

/** The devices that are signed in to the account, and its passkeys. They load late, so put no button below them. */
export default function DevicesSection() {
  const { status, account } = useSession();
  return status === 'signedIn' ? <Lists key={account.id} /> : null;
}
