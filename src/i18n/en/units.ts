export default {
  amount: '{{value}} {{unit}}',
  poundsOunces: '{{pounds}} lb {{ounces}} oz',
  name: { ml: 'ml', floz: 'fl oz', kg: 'kg', lb: 'lb', oz: 'oz', cm: 'cm', in: 'in' },
} as const;
