export default {
  switchChild: '{{name}}, switch child',
  switchTitle: 'Whose diary?',
  allChildren: 'All children',
  cards: 'Allergy cards',
  entries: 'Today’s entries',
  empty: 'Nothing logged for {{name}} today. Tap a tile to add the first entry.',
} as const;
