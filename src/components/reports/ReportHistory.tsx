import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ReportStatus } from '../../../domain/records/report';
import { mailStateOf } from '../../../domain/reportMail';
import { useNow } from '../../hooks/useNow';
import { datesText, statusText, typesText } from '../../i18n/reportText';
import { useReports } from '../../store/reports';
import type { IconName } from '../ui/Icon';
import LinkRow from '../ui/LinkRow';
import Loaded from '../ui/Loaded';
import Panel from '../ui/Panel';
import Section from '../ui/Section';
import Txt from '../ui/Txt';

export const STATUS_ICONS: Record<ReportStatus, IconName> = {
  draft: 'file-document-outline',
  sending: 'email-fast-outline',
  sent: 'email-check-outline',
  failed: 'email-alert-outline',
};

interface ReportHistoryProps {
  childId: string;
}

export default function ReportHistory({ childId }: ReportHistoryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const query = useReports(childId);
  return (
    <Section title={t('reports:history')}>
      <Loaded query={query}>
        {(reports) =>
          reports.length === 0 ? (
            <Txt tone="faint" className="px-1">
              {t('reports:noHistory')}
            </Txt>
          ) : (
            <Panel flush>
              {reports.map(({ report, attempt }) => {
                const state = mailStateOf(report, attempt, now);
                return (
                  <LinkRow
                    key={report.id}
                    icon={STATUS_ICONS[state.status]}
                    title={datesText(report)}
                    detail={`${statusText(state)}\n${typesText(report.types)}`}
                    onPress={() => navigation.navigate('Report', { reportId: report.id })}
                  />
                );
              })}
            </Panel>
          )
        }
      </Loaded>
    </Section>
  );
}
