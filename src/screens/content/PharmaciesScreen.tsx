import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CachedContent from '../../components/content/CachedContent';
import PharmacyResults from '../../components/content/PharmacyResults';
import PostcodeForm from '../../components/content/PostcodeForm';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Notice from '../../components/ui/Notice';
import Screen from '../../components/ui/Screen';
import { useOnline } from '../../hooks/useOnline';
import { usePharmacyFinder } from '../../hooks/usePharmacyFinder';
import { openSystemSettings } from '../../services/device/systemSettings';
import type { PharmacySearch } from '../../services/pharmacySearch';

export default function PharmaciesScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const { position, from, search, problem, loading, searchFrom, refresh } = usePharmacyFinder();
  const [wantsPostcode, setWantsPostcode] = useState(false);

  function results({ reply }: PharmacySearch) {
    // A saved list is sorted from where the device is now, too.
    if (typeof position === 'object' && from === position) {
      return <PharmacyResults title={t('content:pharmacies.nearYou')} origin={position} reply={reply} />;
    }
    const { place } = reply.origin;
    const title = place ? t('content:pharmacies.nearPlace', { place }) : t('content:pharmacies.nearLast');
    return <PharmacyResults title={title} origin={reply.origin} reply={reply} />;
  }

  return (
    <Screen title={t('content:pharmacies.title')}>
      {!from && typeof position !== 'object' && (
        <Notice icon="map-marker-outline" message={t(`content:pharmacies.${position ?? 'locating'}`)}>
          {position === 'denied' && openSystemSettings && (
            <Button label={t('content:pharmacies.openSettings')} onPress={openSystemSettings} />
          )}
        </Notice>
      )}
      {wantsPostcode || typeof position === 'string' ? (
        <PostcodeForm unknown={problem === 'unknownPostcode'} onSearch={(postcode) => searchFrom({ postcode })} />
      ) : (
        <Button icon="magnify" label={t('content:pharmacies.usePostcode')} onPress={() => setWantsPostcode(true)} />
      )}
      {from && problem !== 'unknownPostcode' && (
        <CachedContent query={{ data: search, loading, failed: problem === 'failed', refresh }}>
          {results}
        </CachedContent>
      )}
      {position && !from && !online && <EmptyState icon="cloud-off-outline" title={t('content:connect')} />}
    </Screen>
  );
}
