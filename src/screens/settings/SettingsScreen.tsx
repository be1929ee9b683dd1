import { useTranslation } from 'react-i18next';

import AccountSection from '../../components/account/AccountSection';
import OtherDiaries from '../../components/account/OtherDiaries';
import DevicesSection from '../../components/account/DevicesSection';
import BackupSection from '../../components/settings/BackupSection';
import SyncSection from '../../components/sync/SyncSection';
import Panel from '../../components/ui/Panel';
import Screen from '../../components/ui/Screen';
import Section from '../../components/ui/Section';
import Segmented from '../../components/ui/Segmented';
import Txt from '../../components/ui/Txt';
import { lengthText, volumeText, weightText } from '../../i18n/measures';
import { unitChoice } from '../../store/settings';
import { changeSettings, useSettings } from '../../store/store';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { units, volumeUnit } = useSettings();
  return (
    <Screen title={t('settings:title')} width="form">
      <Section title={t('settings:units')}>
        <Panel>
          <Segmented
            label={t('settings:units')}
            options={(['metric', 'imperial'] as const).map((value) => ({ value, label: t(`settings:${value}`) }))}
            value={units}
            onChange={(value) => changeSettings(unitChoice(value))}
          />
          <Txt tone="muted">
            {t('settings:unitsExample', {
              weight: weightText(5.44, units),
              length: lengthText(63.5, units),
              volume: volumeText(118, volumeUnit),
            })}
          </Txt>
        </Panel>
      </Section>
      <AccountSection />
      <OtherDiaries />
      <SyncSection />
      <BackupSection />
      <DevicesSection />
      <Txt variant="caption" tone="faint" className="px-1">
        {t('settings:noAdvice')}
      </Txt>
    </Screen>
  );
}
