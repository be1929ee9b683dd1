import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { cureFor, marksOf, type Mark } from '../../domain/cards/marks';
import type { AllergyCard } from '../../domain/records/card';
import type { Child } from '../../domain/records/child';
import { markText } from '../i18n/cardText';
import { t } from '../i18n/i18n';
import { noteCardUse, readForSharing } from '../store/cards';
import { ask } from '../store/dialog';
import { saveRecord } from '../store/records';
import { useSettings } from '../store/store';
import { useCurrentDay } from './useNow';

/** The questions before a card leaves the app, and the note that it has. */
export function useCardSharing(shown: AllergyCard, child: Child) {
  const navigation = useNavigation();
  const { units } = useSettings();
  const today = useCurrentDay();
  const leaving = useRef<AllergyCard>(null);

  async function askToSettle() {
    const settle = await ask({
      title: t('cards:beforeShare.unsettledTitle'),
      message: t('cards:beforeShare.unsettledMessage'),
      choices: [{ label: t('cards:cures.unsettled'), value: true, kind: 'main' }],
    });
    if (settle) navigation.navigate('Conflicts');
    return null;
  }

  async function askAboutMarks(card: AllergyCard, marks: Mark[]): Promise<AllergyCard | null> {
    const cures = marks.map((mark) => cureFor(card, mark));
    const answer = await ask<'update' | 'edit' | 'share'>({
      title: t('cards:beforeShare.staleTitle'),
      message: marks.map((mark) => markText(mark, units)).join('\n\n'),
      choices: [
        ...(cures.some(Boolean)
          ? [{ label: t('cards:beforeShare.update'), value: 'update', kind: 'main' } as const]
          : []),
        ...(cures.includes(undefined) ? [{ label: t('cards:editCard'), value: 'edit' } as const] : []),
        { label: t('cards:beforeShare.asItIs'), value: 'share' },
      ],
    });
    if (answer === 'update') return (await saveRecord('cards', Object.assign({ ...card }, ...cures))).record;
    if (answer === 'edit') navigation.navigate('CardEditor', { childId: card.childId, cardId: card.id });
    return answer === 'share' ? card : null;
  }

  return {
    /** The card to share, or null for none. */
    async beforeShare(): Promise<AllergyCard | null> {
      const { card, unsettled, weight } = await readForSharing(shown);
      if (!card) return null;
      if (unsettled) return askToSettle();
      const marks = marksOf(card, { child, weight, today });
      leaving.current = marks.length > 0 ? await askAboutMarks(card, marks) : card;
      return leaving.current;
    },
    onShared() {
      if (leaving.current) noteCardUse(leaving.current, leaving.current.updatedAt);
    },
  };
}
