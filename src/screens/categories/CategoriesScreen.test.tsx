import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setDeviceConnected } from '../../../dev/jest/device';
import { FakeServer } from '../../../dev/jest/FakeServer';
import { renderScreen } from '../../../dev/jest/renderScreen';
import {
  buildCategory,
  CATEGORIES,
} from '../../../dev/jest/transactionFixtures';
import { CategoriesScreen } from './CategoriesScreen';

const CATEGORY_PATH = '/categories/{category_id}';
const LABOR = buildCategory('labor');
const ARCHIVED = buildCategory('utilities', { archived: true });

let server: FakeServer;

beforeEach(async () => {
  server = new FakeServer()
    .reply('GET', '/categories', { items: [...CATEGORIES, ARCHIVED] })
    .reply('GET', '/categories/usage', { transaction_counts: { labor: 1200 } })
    .reply('POST', '/categories', LABOR)
    .reply('PATCH', CATEGORY_PATH, LABOR)
    .reply('POST', '/categories/{category_id}/merge', LABOR)
    .reply('DELETE', CATEGORY_PATH, undefined);
  await renderScreen(CategoriesScreen, { server });
  await screen.findByText('1,200 transactions');
});

async function pressTexts(...texts: string[]) {
  for (const text of texts) {
    fireEvent.press(await screen.findByText(text));
  }
}

async function typeName(name: string) {
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
}

const listWrites = () =>
  server.requests.filter(
    ({ method, path }) => method !== 'GET' && path.startsWith('/categories'),
  );

const waitForWrite = (expected: object) =>
  waitFor(() => expect(listWrites()).toMatchObject([expected]));

it('adds an income category', async () => {
  await pressTexts('Add a category');
  await typeName(' Catering ');
  await pressTexts('Income', 'Save');
  await waitForWrite({ body: { name: 'Catering', kind: 'income' } });
});

it.each([
  ['  ', 'Enter a name.'],
  ['ＦＯＯＤ  cost', 'You already have a category with that name.'],
  ['Uncategorized', 'You already have a category with that name.'],
  ['Utilities', 'An archived category has that name. Restore it instead.'],
])('refuses the name %j', async (name, expectedMessage) => {
  await pressTexts('Add a category');
  await typeName(name);
  await pressTexts('Save');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(listWrites()).toEqual([]);
});

it('keeps the typed name when saving fails', async () => {
  server.replyWithError('POST', '/categories', 409, 'category_limit_reached');
  await pressTexts('Add a category');
  await typeName('Catering');
  await pressTexts('Save');
  await screen.findByText(/reached the limit on categories/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Catering');
});

it('asks before discarding a typed name', async () => {
  await pressTexts('Add a category');
  await typeName('Catering');
  fireEvent.press(screen.getByLabelText('Close'));
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('renames a category', async () => {
  await pressTexts('Labor', 'Rename');
  await typeName('Staff');
  await pressTexts('Save');
  await waitForWrite({ path: '/categories/labor', body: { name: 'Staff' } });
});

it('does not store an unchanged translated name', async () => {
  await pressTexts('Labor', 'Rename', 'Save');
  await screen.findByText('Rules');
  expect(listWrites()).toEqual([]);
});

it('offers only active categories of the same kind as merge targets', async () => {
  await pressTexts('Labor', 'Merge');
  await screen.findByRole('radio', { name: 'Marketing' });
  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

it('merges after confirmation', async () => {
  await pressTexts('Labor', 'Merge');
  fireEvent.press(await screen.findByRole('radio', { name: 'Marketing' }));
  await screen.findByText('Merge into Marketing?');
  await pressTexts('Merge');
  await waitForWrite({
    path: '/categories/labor/merge',
    body: { target_id: 'marketing' },
  });
});

it.each([
  ['Labor', 'Archive', true],
  ['Utilities', 'Restore', false],
])('sends %s to %s', async (name, action, archived) => {
  await pressTexts(name, action);
  await waitForWrite({ method: 'PATCH', body: { archived } });
});

it('deletes an unused category after confirmation', async () => {
  await pressTexts('Marketing', 'Delete');
  await screen.findByText('Delete Marketing?');
  await pressTexts('Delete');
  await waitForWrite({ method: 'DELETE', path: '/categories/marketing' });
});

it('disables Delete for a category in use', async () => {
  await pressTexts('Labor');
  expect(await screen.findByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('disables adding offline', async () => {
  await setDeviceConnected(false);
  expect(screen.getByLabelText('Add a category')).toBeDisabled();
});
