export default {
  switchChild: '{{name}}, switch child',
  switchTitle: 'Whose diary?',
  cards: 'Allergy cards',
  card: 'Card',
  entries: 'Today’s entries',
  empty: 'Nothing logged for {{name}} today. Tap a tile to add the first entry.',
  tiles: {
    label: 'Tiles on Today',
    one: '{{type}} tile',
    hint: 'Hiding a tile hides none of its entries.',
    keepOne: 'Keep at least one tile.',
  },
  draft: {
    new: 'Unfinished {{type}}',
    edit: 'Unsaved changes to {{type}}',
    continue: '{{when}} · Tap to continue',
    withDose: '{{when}} · Not saved yet: {{medicines}}',
    drop: 'Delete draft: {{what}}',
  },
  refreshFailed: 'Not refreshed. {{why}}',
} as const;
