export default {
  switchChild: '{{name}}, switch child',
  switchTitle: 'Whose diary?',
  cards: 'Allergy cards',
  card: 'Card',
  entries: 'Today’s entries',
  empty: 'Nothing logged for {{name}} today. Tap a tile to add the first entry.',
  refreshFailed: 'Not refreshed. {{why}}',
} as const;
