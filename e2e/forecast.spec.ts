import { expect, test } from './support/fixtures';
import { buildShortfallAccount } from './support/forecastAccount';

test('warns a cash-flow positive business about payroll until it is dismissed', async ({
  app,
  createOwner,
  page,
}) => {
  const pressButton = (name: string) =>
    page.getByRole('button', { name }).click();
  const owner = await createOwner();
  await owner.linkBank({ accounts: [buildShortfallAccount()] });
  await app.launch(owner);
  await expect(page.getByText('Cash-flow positive')).toBeVisible();
  await expect(page.getByText('Cash may go below zero')).toBeVisible();

  await page.getByRole('button', { name: 'View', exact: true }).click();
  await expect(
    page.getByText('You may be $2,000 short that day'),
  ).toBeVisible();

  await pressButton('Recurring items');
  await pressButton('Gusto');
  await pressButton('Leave out of the forecast');
  await expect(
    page.getByRole('heading', { name: 'Left out of the forecast' }),
  ).toBeVisible();
  await pressButton('Back');

  await expect(page.getByText('1 in the forecast, 1 left out')).toBeVisible();
  await expect(page.getByText('Cash may go below zero')).toHaveCount(0);
});
