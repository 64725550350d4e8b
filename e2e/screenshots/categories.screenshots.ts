import { unwrap } from '../../src/api/client';
import { buildCharge, editTransactions } from '../support/transactions';
import { expect, test } from './fixtures';

test('categories and rules', async ({ app, capture, createOwner, page, t }) => {
  const pressButton = (name: string) =>
    page.getByRole('button', { name }).last().click();
  const owner = await createOwner({ business_type: 'hospitality' });
  const transactions = ['COSTCO WHSE', 'BLUE OAK ROASTERS', 'GUSTO'].flatMap(
    description => [buildCharge(description, 1), buildCharge(description, 2)],
  );
  await owner.linkBank({ accounts: [{ transactions }] });
  await app.launch(owner);
  await page.getByTestId('tab-Profile').click();
  await pressButton(t('categories.title'));
  await expect(page.getByText(t('categories.unused')).first()).toBeVisible();
  await capture('list');

  await pressButton(t('categories.add.title'));
  await page
    .getByLabel(t('categories.form.name'), { exact: true })
    .fill(t('common.categories.labor'));
  await pressButton(t('common.actions.save'));
  await capture('duplicate-name');
  await pressButton(t('common.actions.close'));
  await pressButton(t('common.discard.confirm'));

  await pressButton(t('common.categories.labor'));
  await capture('menu');
  await pressButton(t('categories.merge.hint'));
  await page
    .getByRole('radio', { name: t('common.categories.marketing') })
    .click();
  await capture('merge');
  await pressButton(t('common.actions.cancel'));

  await pressButton(t('categories.rules.summary'));
  await expect(page.getByText(t('categories.rules.empty.title'))).toBeVisible();
  await capture('no-rules');

  const { items } = await unwrap(owner.api.GET('/categories'));
  const marketing = items.find(({ key }) => key === 'marketing');
  await editTransactions(owner, { category_id: marketing?.id });
  await expect(page.getByText(t('categories.rules.explanation'))).toBeVisible();
  await capture('rules');
});
