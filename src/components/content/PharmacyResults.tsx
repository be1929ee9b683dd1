import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PharmaciesReply } from '../../../domain/api/content';
import { KM_PER_MILE, nearestFirst } from '../../../domain/content/distance';
import type { Point } from '../../../domain/content/schemas';
import { currentRegion } from '../../i18n/region';
import { useSettings } from '../../store/store';
import EmptyState from '../ui/EmptyState';
import Panel from '../ui/Panel';
import Section from '../ui/Section';
import Txt from '../ui/Txt';
import PharmacyMap from './PharmacyMap';

interface PharmacyResultsProps {
  title: string;
  origin: Point;
  reply: PharmaciesReply;
}

export default function PharmacyResults({ title, origin, reply }: PharmacyResultsProps) {
  const { t } = useTranslation();
  const { units } = useSettings();
  const pharmacies = useMemo(() => nearestFirst(origin, reply.pharmacies), [origin, reply]);
  if (pharmacies.length === 0) {
    return (
      <EmptyState
        icon="map-marker-outline"
        title={t('content:pharmacies.none')}
        message={t('content:pharmacies.noneMessage')}
      />
    );
  }

  const { locale } = currentRegion();
  function distanceText(km: number) {
    const value = units === 'metric' ? km : km / KM_PER_MILE;
    const digits = value < 100 ? 1 : 0;
    const distance = value.toLocaleString(locale, { minimumFractionDigits: digits, maximumFractionDigits: digits });
    return t(units === 'metric' ? 'content:pharmacies.km' : 'content:pharmacies.miles', { distance });
  }
  const productNames = (stocks: string[]) =>
    reply.products.flatMap(({ id, name }) => (stocks.includes(id) ? [name] : [])).join(', ');

  return (
    <Section title={title}>
      <PharmacyMap origin={origin} pharmacies={pharmacies} />
      <Panel flush role="list" aria-label={title}>
        {pharmacies.map(({ id, name, addressLine, stocks, km }, index) => (
          <View key={id} role="listitem" className="-mt-px flex-row items-start gap-3 border-t border-divider p-4">
            <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-ink px-1">
              <Txt variant="label" tone="on-action">
                {index + 1}
              </Txt>
            </View>
            <View className="flex-1 gap-1 pt-1">
              <View className="flex-row flex-wrap justify-between gap-x-3">
                <Txt variant="strong" className="shrink">
                  {name}
                </Txt>
                <Txt variant="strong">{distanceText(km)}</Txt>
              </View>
              <Txt tone="muted" selectable>
                {addressLine}
              </Txt>
              <Txt variant="caption" tone="bottle">
                {t('content:pharmacies.stocks', { products: productNames(stocks) })}
              </Txt>
            </View>
          </View>
        ))}
      </Panel>
      <Txt variant="caption" tone="faint" className="px-1">
        {t('content:pharmacies.notice')}
      </Txt>
    </Section>
  );
}
