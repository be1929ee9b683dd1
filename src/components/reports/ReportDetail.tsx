import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Child } from '../../../domain/records/child';
import { useAction } from '../../hooks/useAction';
import { useReportPdf } from '../../hooks/useReportPdf';
import { datesText, typesText } from '../../i18n/reportText';
import { saveFile, shareFile } from '../../store/outgoingFiles';
import type { TrackedReport } from '../../store/reports';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import IconDisc from '../ui/IconDisc';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import Txt from '../ui/Txt';
import ReportMail from './ReportMail';

interface ReportDetailProps extends TrackedReport {
  child: Child;
}

export default function ReportDetail({ report, attempt, child }: ReportDetailProps) {
  const { t } = useTranslation();
  const { pdf, error, retry } = useReportPdf(report, child);
  const handOver = useAction(
    async (way: typeof shareFile) => pdf && way(pdf),
    () => t('reports:shareFailed'),
  );
  const way = { disabled: !pdf, className: 'max-w-full grow' };
  return (
    <>
      <Panel>
        <View className="flex-row items-center gap-3">
          <IconDisc icon="file-document-outline" size={48} />
          <View className="flex-1 gap-0.5">
            <Txt variant="title" heading={2}>
              {datesText(report)}
            </Txt>
            <Txt tone="muted">{typesText(report.types)}</Txt>
          </View>
        </View>
        {error ? (
          <Notice tone="danger" message={error}>
            <Button label={t('reports:makeAgain')} onPress={retry} />
          </Notice>
        ) : (
          <Txt role="status" aria-live="polite" tone="muted">
            {pdf ? t('reports:ready', { count: pdf.entryCount }) : t('reports:making')}
          </Txt>
        )}
        <View className="flex-row flex-wrap gap-2">
          <Button {...way} icon="tray-arrow-down" label={t('reports:save')} onPress={() => handOver.run(saveFile)} />
          <Button {...way} icon="share-variant" label={t('reports:share')} onPress={() => handOver.run(shareFile)} />
        </View>
        <ErrorText message={handOver.error} />
      </Panel>
      <ReportMail report={report} attempt={attempt} pdf={pdf?.bytes} />
    </>
  );
}
