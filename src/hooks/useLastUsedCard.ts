import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { AllergyCard } from '../../domain/records/card';
import { noteCardUse } from '../store/cards';

/** Makes this the card that Today opens, each time that its screen comes to the front. */
export function useLastUsedCard({ id, childId }: AllergyCard): void {
  useFocusEffect(useCallback(() => noteCardUse({ id, childId }), [id, childId]));
}
