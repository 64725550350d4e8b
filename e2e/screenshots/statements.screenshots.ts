import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  createTextFile,
  getSamplePath,
  pickFile,
} from '../support/statementFiles';
import { expect, test } from './fixtures';

const ACCOUNT_NAME = 'Main 營運帳戶';
const LONG_NAME =
  'NORTHERN CALIFORNIA COMMERCIAL KITCHEN EQUIPMENT LEASING AND MAINTENANCE';

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name }).last();

async function openImport(page: Page, t: TFunction) {
  await page.getByTestId('cash-on-hand').click();
  await getButton(page, t('accounts.actions.import')).click();
}

test('new account, then an overlap', async ({
  app,
  capture,
  createOwner,
  page,
  t,
}) => {
  const chooseButton = getButton(page, t('statements.intro.chooseFile'));
  const importButton = (count: number) =>
    getButton(page, t('statements.summary.import', { count, total: count }));
  await app.launch(await createOwner());
  await openImport(page, t);
  await capture('intro');

  await pickFile(page, chooseButton, getSamplePath('taiwan_checking.csv'));
  await getButton(page, t('accounts.type.checking')).click();
  await importButton(3).waitFor();
  await capture('summary-new', { height: 1250 });
  await getButton(page, t('statements.encoding.title')).click();
  await capture('encoding');
  await page.getByRole('radio').first().click();
  await importButton(3).click();
  await capture('summary-invalid');
  await page.getByLabel(t('statements.form.name')).fill(ACCOUNT_NAME);
  await importButton(3).click();
  await getButton(page, t('statements.done.close')).waitFor();
  await capture('done');
  await getButton(page, t('statements.done.close')).click();

  await getButton(
    page,
    t('accounts.actions.menu', { name: ACCOUNT_NAME }),
  ).click();
  await getButton(page, t('accounts.actions.importNewer')).click();
  const overlap = createTextFile('overlap.csv', [
    'Date,Description,Amount',
    '2026-03-17,轉帳 三月租金,-25000.00',
    `2026-03-18,${LONG_NAME},-98765432.10`,
    ...Array.from({ length: 6 }, (_, day) => `2026-04-1${day},Stripe,812.40`),
    '2026-04-31,City Fuel,-41.00',
    'Pending,Harbor Coffee,-4.50',
    ',Total,-98785557.70',
    '2060-01-01,Paper and Pens,-1.00',
  ]);
  await pickFile(page, chooseButton, overlap);
  await importButton(8).waitFor();
  await capture('summary-existing', { height: 1450 });
  await getButton(page, t('statements.skipped.title')).click();
  await capture('skipped');
});

test('choices and questions', async ({
  app,
  capture,
  createOwner,
  page,
  t,
}) => {
  await app.launch(await createOwner());
  await openImport(page, t);
  const file = createTextFile('Business Platinum Card – March 2026.csv', [
    '02/03/2026,Harbor Coffee,USD 4.50,18.20',
    '05/03/2026,Paper and Pens,EUR -86.10,73.05',
  ]);
  await pickFile(page, getButton(page, t('statements.intro.chooseFile')), file);
  await getButton(page, t('accounts.type.credit')).waitFor();
  await capture('account');

  const steps = [
    [
      'question-date',
      t('accounts.type.credit'),
      t('statements.question.dayFirst'),
    ],
    ['question-column', t('statements.question.dayFirst'), 'USD 4.50'],
    ['question-sign', 'USD 4.50', t('statements.money.out')],
  ] as const;
  for (const [name, answer, nextAnswer] of steps) {
    await getButton(page, answer).click();
    await getButton(page, nextAnswer).waitFor();
    await capture(name);
  }
  await getButton(page, t('statements.money.out')).click();
  await expect(page.getByText(t('statements.part.title'))).toBeVisible();
  await capture('parts');
});

test('problems', async ({ app, capture, context, createOwner, page, t }) => {
  await app.launch(await createOwner());
  await openImport(page, t);
  const pdfFile = createTextFile('statement.pdf', ['%PDF-1.7']);
  await pickFile(
    page,
    getButton(page, t('statements.intro.chooseFile')),
    pdfFile,
  );
  await expect(page.getByText(t('statements.problem.refused'))).toBeVisible();
  await capture('refused');

  const upload = new Promise<() => Promise<void>>(resolve =>
    page.route('**/statements/preview', route => resolve(() => route.abort())),
  );
  await pickFile(
    page,
    getButton(page, t('statements.problem.chooseFile')),
    getSamplePath('signed_checking.csv'),
  );
  const abortUpload = await upload;
  await capture('progress');
  await context.setOffline(true);
  await abortUpload();
  await capture('offline');
});
