import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { doubtAbout, timingOf } from '../../../../domain/entries/breastfeed';
import { same } from '../../../../domain/records/joinValues';
import type { EntryForm } from '../../../hooks/useEntryForm';
import { useEvent } from '../../../store/events';
import BreastTimer from './feeds/BreastTimer';
import StartTimer from './feeds/StartTimer';
import TypedMinutes from './feeds/TypedMinutes';

interface BreastfeedBodyProps {
  form: EntryForm<'breastfeed'>;
}

export default function BreastfeedBody({ form }: BreastfeedBodyProps) {
  const { t } = useTranslation();
  const { start, from, follow } = form;
  const wasTimed = from?.type === 'breastfeed' && from.timer !== undefined;
  const stored = useEvent(wasTimed ? start.id : skipToken).currentData?.event;
  const live = wasTimed && stored?.type === 'breastfeed' ? stored : undefined;

  // The timer is the stored entry, which this form's buttons and the other phone both move.
  useEffect(() => {
    if (live && from?.type === 'breastfeed' && !same(timingOf(live), timingOf(from))) follow(timingOf(live));
  }, [live, from, follow]);

  if (wasTimed) {
    return (
      <>
        <BreastTimer feed={from} childName={start.child.name} form={form} />
        <TypedMinutes
          form={form}
          label={t(`feeds:breastfeed.${doubtAbout(from, form.now) ? 'typeToEnd' : 'orTypeToEnd'}`)}
        />
      </>
    );
  }
  return start.original ? <TypedMinutes form={form} /> : <StartTimer form={form} />;
}
