import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ReportDetail from '../../components/reports/ReportDetail';
import EmptyState from '../../components/ui/EmptyState';
import ErrorText from '../../components/ui/ErrorText';
import IconButton from '../../components/ui/IconButton';
import Loaded from '../../components/ui/Loaded';
import Screen from '../../components/ui/Screen';
import type { ScreenProps } from '../../config/routes';
import { useAction } from '../../hooks/useAction';
import { useChild } from '../../store/children';
import { ask } from '../../store/dialog';
import { removeReport, useReport } from '../../store/reports';

export default function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useReport(route.params.reportId);
  const report = query.currentData?.report;
  const child = useChild(report?.childId);

  const remove = useAction(async () => {
    const confirmed = await ask({
      title: t('reports:deleteTitle'),
      message: t('reports:deleteMessage'),
      choices: [{ label: t('common:delete'), value: true, kind: 'danger' }],
    });
    if (!confirmed || !report) return;
    await removeReport(report);
    navigation.navigate('Reports', undefined, { pop: true });
  });

  return (
    <Screen
      eyebrow={child?.name}
      title={t('reports:report')}
      width="form"
      actions={report && <IconButton icon="trash-can-outline" label={t('reports:delete')} onPress={remove.run} />}
    >
      <ErrorText message={remove.error} />
      <Loaded query={query}>
        {(tracked) =>
          tracked ? (
            child && <ReportDetail key={tracked.report.id} {...tracked} child={child} />
          ) : (
            <EmptyState icon="file-document-outline" title={t('reports:gone')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
