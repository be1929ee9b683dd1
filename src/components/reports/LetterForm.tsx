import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { letterSchema, MAIL_LIMITS, type Letter } from '../../../domain/api/reports';
import { problemsOf, type Problem } from '../../../domain/records/problems';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { problemText } from '../../i18n/problemText';
import Button from '../ui/Button';
import MainAction from '../ui/MainAction';
import TextField from '../ui/TextField';

interface LetterFormProps {
  initial: Letter;
  /** Absent until there is a PDF to attach, and a session to send it in. */
  onSend?: (letter: Letter) => void;
}

export default function LetterForm({ initial, onSend }: LetterFormProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initial);
  const [problems, setProblems] = useState<Problem[]>([]);
  useLeaveGuard(typed.to !== initial.to || typed.message !== initial.message);

  function send() {
    const checked = letterSchema.safeParse(typed);
    setProblems(checked.success ? [] : problemsOf(checked.error));
    if (checked.success) onSend?.(checked.data);
  }

  const fieldOf = (name: keyof Letter) => ({
    label: t(`reports:mail.${name}`),
    value: typed[name],
    onChangeText: (text: string) => setTyped({ ...typed, [name]: text }),
    error: problems.filter(({ path }) => path === name).map(problemText)[0],
  });
  return (
    <>
      <TextField {...fieldOf('to')} inputMode="email" autoCapitalize="none" autoCorrect={false} />
      <TextField {...fieldOf('message')} multiline limit={MAIL_LIMITS.message} />
      <MainAction>
        <Button kind="main" icon="email-outline" label={t('reports:mail.send')} disabled={!onSend} onPress={send} />
      </MainAction>
    </>
  );
}
