import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { cureFor, marksOf, type Mark } from '../../domain/cards/marks';
import type { AllergyCard } from '../../domain/records/card';
import type { Child } from '../../domain/records/child';
import { same } from '../../domain/records/joinValues';
import { markText } from '../i18n/cardText';
import { t } from '../i18n/i18n';
import { noteCardUse, readForSharing } from '../store/cards';
import { ask } from '../store/dialog';
import { changeRecord } from '../store/records';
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

  /** Gives whether to go on. */
  async function askAboutMarks(card: AllergyCard, marks: Mark[]): Promise<boolean> {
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
    if (answer === 'update') await changeRecord('cards', card, Object.assign({}, ...cures));
    if (answer === 'edit') navigation.navigate('CardEditor', { childId: card.childId, cardId: card.id });
    return answer === 'update' || answer === 'share';
  }

  /** A change can arrive while a question is open, so the card is read again after each answer. */
  async function cardToShare(answered: Mark[] = []): Promise<AllergyCard | null> {
    const { card, unsettled, ...present } = await readForSharing(shown);
    if (!card) return null;
    if (unsettled) return askToSettle();
    const marks = marksOf(card, { ...present, child: present.child ?? child, today });
    if (marks.every((mark) => answered.some((earlier) => same(earlier, mark)))) return card;
    return (await askAboutMarks(card, marks)) ? cardToShare(marks) : null;
  }

  return {
    /** The card to share, or null for none. */
    beforeShare: async () => (leaving.current = await cardToShare()),
    onShared() {
      if (leaving.current) noteCardUse(leaving.current, leaving.current.updatedAt);
    },
  };
}
