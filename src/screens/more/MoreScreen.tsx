import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ChildSummary from '../../components/children/ChildSummary';
import type { IconName } from '../../components/ui/Icon';
import LinkRow from '../../components/ui/LinkRow';
import Panel from '../../components/ui/Panel';
import Screen from '../../components/ui/Screen';
import Section from '../../components/ui/Section';
import { useChildren, useSelectedChild } from '../../store/children';
import { useSettings } from '../../store/store';

const GROUPS = [
  {
    group: 'diary',
    rows: [
      ['Children', 'account-child-outline'],
      ['Cards', 'card-account-details-outline'],
      ['Reports', 'file-document-outline'],
      ['Growth', 'ruler'],
    ],
  },
  {
    group: 'reading',
    rows: [
      ['Resources', 'lightbulb-outline'],
      ['Recipes', 'pot-steam-outline'],
      ['Products', 'package-variant-closed'],
    ],
  },
  {
    group: 'formula',
    rows: [
      ['Pharmacies', 'map-marker-outline'],
      ['Coverage', 'shield-check-outline'],
    ],
  },
  { group: 'app', rows: [['Settings', 'cog-outline']] },
] as const satisfies { group: string; rows: [string, IconName][] }[];

export default function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useSelectedChild();
  const { data: children = [] } = useChildren();
  const { units } = useSettings();
  const values: Record<string, string> = {
    Children: children.map(({ name }) => name).join(', '),
    Settings: t('shell:more.Settings.value', { units: t(`settings:${units}`) }),
  };
  return (
    <Screen title={t('shell:tabs.More')}>
      {child && <ChildSummary child={child} />}
      {GROUPS.map(({ group, rows }) => (
        <Section key={group} title={t(`shell:more.groups.${group}`)}>
          <Panel flush>
            {rows.map(([route, icon]) => (
              <LinkRow
                key={route}
                icon={icon}
                title={t(`shell:more.${route}.title`)}
                detail={values[route] || t(`shell:more.${route}.detail`)}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </Panel>
        </Section>
      ))}
    </Screen>
  );
}
