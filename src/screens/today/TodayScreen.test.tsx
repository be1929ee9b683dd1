import { fireEvent, screen } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';

import { aChild, anEvent } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { sqliteHooks } from '../../../test/standIns/expoSqlite';
import { listChildren } from '../../db/children';
import { selectRecords } from '../../db/records';

const press = async (name) => void fireEvent.press(await screen.findByRole('button', { name }));

test('with no children, Today leads to Add child and then to the new diary', async () => {
  const diary = await renderApp('today');
  expect(await screen.findByText('Add your first child to start logging.')).toBeTruthy();
  await press('Add child');
  fireEvent.changeText(await screen.findByLabelText('Name'), ' Ada ');
  fireEvent.press(screen.getByLabelText('Peanut'));
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Log bottle' })).toBeTruthy();
  expect(await diary.read(listChildren)).toMatchObject([{ name: 'Ada', allergens: ['Peanut'] }]);
});

test("switching child shows that child's entries alone", async () => {
  const [ada, bo] = [aChild(), aChild({ name: 'Bo', createdAt: '2026-02-01T00:00:00Z' })];
  await renderApp('today', { children: [ada, bo], events: [anEvent(ada, 'bottle')] });
  expect(await screen.findByRole('button', { name: /^Bottle, .*120\sml/ })).toBeTruthy();
  await press('Ada, switch child');
  await press('Bo');
  expect(await screen.findByText(/^Nothing logged for Bo/)).toBeTruthy();
});

test('an entry opens in detail and can be deleted there', async () => {
  const ada = aChild();
  const diary = await renderApp('today', { children: [ada], events: [anEvent(ada, 'meal')] });
  await press(/^Meal, /);
  expect(await screen.findByText('Foods')).toBeTruthy();
  await press('Delete');
  expect(await screen.findByText('Meal deleted for Ada')).toBeTruthy();
  expect(await diary.read((sql) => selectRecords(sql, 'events'))).toEqual([]);
});

test('More leads to the child list and to Settings', async () => {
  await renderApp('more', { children: [aChild()] });
  await press('Children');
  expect(await screen.findByRole('button', { name: 'Add child' })).toBeTruthy();
  await press('Back');
  await press('Settings');
  await press('Imperial');
  expect(await screen.findByText(/^Shown as 12\slb/)).toBeTruthy();
});

test("on a slow database, a new child's Today is never a sibling's, even for a moment", async () => {
  await renderApp('child', { children: [aChild({ name: 'Bo' })] });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Ada');
  sqliteHooks.before = async (statement) => {
    if (statement.includes('rival FROM children')) await sleep(1500);
  };
  await press('Save');
  const title = await screen.findByRole('button', { name: /switch child$/ });
  sqliteHooks.before = async () => {};
  expect(title).toHaveAccessibleName('Ada, switch child');
});
