import '@shopify/flash-list/jestSetup';
import { fireEvent, screen } from '@testing-library/react-native';

import { FakeServer } from '../../../dev/jest/FakeServer';
import { renderScreen } from '../../../dev/jest/renderScreen';
import { CATEGORIES } from '../../../dev/jest/transactionFixtures';
import { RulesScreen } from './RulesScreen';

const RULE = { id: 'rule-1', merchant_name: 'Costco', category_id: 'labor' };

let server: FakeServer;

beforeEach(async () => {
  server = new FakeServer()
    .reply('GET', '/categories', { items: CATEGORIES })
    .reply('GET', '/rules', { items: [RULE] });
  await renderScreen(RulesScreen, { server });
  fireEvent.press(await screen.findByText('Costco'));
});

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

it('changes the category of a rule', async () => {
  server.reply('PATCH', '/rules/{rule_id}', RULE);
  await pressText('Change category');
  await pressText('Marketing');
  await screen.findByText('Updated the rule for Costco.');
  expect(server.getRequests('PATCH', '/rules/{rule_id}')).toMatchObject([
    { path: '/rules/rule-1', body: { category_id: 'marketing' } },
  ]);
});

it('shows the empty state after the last rule is deleted', async () => {
  server.reply('DELETE', '/rules/{rule_id}', () => {
    server.reply('GET', '/rules', { items: [] });
    return undefined;
  });
  await pressText('Delete rule');
  await pressText('Delete');
  expect(await screen.findByText('No rules yet')).toBeOnTheScreen();
});

it('reports a deletion that fails', async () => {
  server.replyWithError('DELETE', '/rules/{rule_id}', 500, 'internal_error');
  await pressText('Delete rule');
  await pressText('Delete');
  expect(await screen.findByTestId('toast')).toHaveTextContent(/went wrong/);
});
