import { useEffect, useEffectEvent, useState } from 'react';

import type { Child } from '../../domain/records/child';
import type { Report } from '../../domain/records/report';
import { t } from '../i18n/i18n';
import { makeReportPdf, TooManyEntriesError, type ReportPdf } from '../store/reports';
import { useSettings } from '../store/store';

/** Makes the PDF as its screen opens, since a browser opens its share sheet only right after a tap. */
export function useReportPdf(report: Report, child: Child) {
  const units = useSettings();
  const [tries, setTries] = useState(0);
  const [made, setMade] = useState<{ pdf?: ReportPdf; error?: string }>({});
  const make = useEffectEvent(() => makeReportPdf(report, child, units));

  useEffect(() => {
    make().then(
      (pdf) => setMade({ pdf }),
      (error: unknown) =>
        setMade({ error: error instanceof TooManyEntriesError ? error.message : t('reports:pdfFailed') }),
    );
  }, [tries]);

  function retry() {
    setMade({});
    setTries(tries + 1);
  }
  return { ...made, retry };
}
