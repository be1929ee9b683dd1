import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

test('with no children, Today asks for one', async () => {
  await renderApp('today');
  expect(await screen.findByText('Add your first child to start logging.')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'More' }));
  expect(await screen.findByText('Pharmacy finder')).toBeTruthy();
});
