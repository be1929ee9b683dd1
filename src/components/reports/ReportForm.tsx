import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EVENT_TYPES } from '../../../domain/records/event';
import { problemsOf, type Problem } from '../../../domain/records/problems';
import { reportSchema, type Report } from '../../../domain/records/report';
import { lastDays, RANGE_CHOICES } from '../../../domain/totals/days';
import { useAction } from '../../hooks/useAction';
import { useCurrentDay } from '../../hooks/useNow';
import { problemText } from '../../i18n/problemText';
import { loadPrinter } from '../../services/documents/pdf';
import { newId, saveFailureText } from '../../store/records';
import { addReport, TooManyEntriesError } from '../../store/reports';
import DaysSwitch from '../charts/DaysSwitch';
import RangeFields from '../history/RangeFields';
import TypeChips from '../history/TypeChips';
import Button from '../ui/Button';
import ErrorText from '../ui/ErrorText';
import Panel from '../ui/Panel';

interface ReportFormProps {
  childId: string;
}

type Choices = Pick<Report, 'from' | 'to' | 'types'>;

const USUAL_DAYS = 14;

export default function ReportForm({ childId }: ReportFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useCurrentDay();
  const [changes, setChanges] = useState<Partial<Choices>>({});
  const [problems, setProblems] = useState<Problem[]>([]);
  const choices: Choices = { ...lastDays(USUAL_DAYS, today), types: [...EVENT_TYPES], ...changes };

  // A failure to load is reported when the PDF is made.
  useEffect(() => void loadPrinter().catch(() => undefined), []);

  function change(next: Partial<Choices>) {
    setChanges({ ...changes, ...next });
    setProblems([]);
  }

  const generate = useAction(
    async () => {
      const stamp = new Date().toISOString();
      const checked = reportSchema.safeParse({ ...choices, id: newId(), childId, createdAt: stamp, updatedAt: stamp });
      if (!checked.success) return setProblems(problemsOf(checked.error));
      await addReport(checked.data);
      navigation.navigate('Report', { reportId: checked.data.id });
    },
    (error) => (error instanceof TooManyEntriesError ? error.message : saveFailureText(error)),
  );

  const errorAt = (path: string) => problems.filter((problem) => problem.path === path).map(problemText)[0];
  const preset = RANGE_CHOICES.find((count) => choices.to === today && choices.from === lastDays(count, today).from);
  return (
    <Panel>
      <DaysSwitch value={preset} onChange={(count) => change(lastDays(count, today))} />
      <RangeFields value={choices} onChange={change} errors={{ from: errorAt('from'), to: errorAt('to') }} />
      <TypeChips
        value={choices.types}
        onChange={(types) => change({ types })}
        error={errorAt('types') && t('reports:noTypes')}
      />
      <ErrorText message={generate.error} />
      <Button
        kind="main"
        icon="file-document-outline"
        label={t('reports:generate')}
        busy={generate.busy}
        onPress={generate.run}
      />
    </Panel>
  );
}
