import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/ui/Icon';
import LinkRow from '../../components/ui/LinkRow';
import Panel from '../../components/ui/Panel';
import Screen from '../../components/ui/Screen';
import Section from '../../components/ui/Section';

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
  return (
    <Screen title={t('shell:tabs.More')}>
      {GROUPS.map(({ group, rows }) => (
        <Section key={group} title={t(`shell:more.groups.${group}`)}>
          <Panel flush>
            {rows.map(([route, icon]) => (
              <LinkRow
                key={route}
                icon={icon}
                title={t(`shell:more.${route}.title`)}
                detail={t(`shell:more.${route}.detail`)}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </Panel>
        </Section>
      ))}
    </Screen>
  );
}
