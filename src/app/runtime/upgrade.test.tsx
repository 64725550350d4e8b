/**
 * Opens the storage that version 1.0.0 wrote. The fixture never changes: when a
 * test here fails, add a migration in src/state/store.ts.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';
import Ajv from 'ajv';

import { setDeviceConnected } from '../../../dev/jest/device';
import storedItems from '../../../dev/jest/storage/1.0.0.json';
import { launchRuntime } from '../../../dev/jest/testRuntime';
import { createFakeServices } from '../../../dev/services/createFakeServices';
import openApiDocument from '../../../server/openapi.json';
import { useAccounts } from '../../api/accounts';
import { useInstitutions } from '../../api/bankLink';
import { useCategories, useCategoryUsage } from '../../api/categories';
import { useCreditCards } from '../../api/creditCards';
import { useCurrencies } from '../../api/currencies';
import { useForecast, useRecurringItems } from '../../api/forecast';
import { useProfile } from '../../api/profile';
import {
  useAnalysisReport,
  useHomeReport,
  useRunwayReport,
} from '../../api/reports';
import { useReviewQueue } from '../../api/review';
import { useRules } from '../../api/rules';
import type { components } from '../../api/schema';
import { useTransactionList } from '../../api/transactions';
import { selectLockStatus } from '../../state/lockSelectors';
import { AppProviders } from '../AppProviders';

type SchemaName = keyof components['schemas'];

const NO_FILTERS = {};

const useUnfilteredRows = () => useTransactionList(NO_FILTERS, true).data?.rows;

const validator = new Ajv({ format: false }).addSchema(
  { components: openApiDocument.components },
  'api',
);

function listSchemaErrors(schemaName: SchemaName, value: unknown) {
  validator.validate(`api#/components/schemas/${schemaName}`, value);
  return validator.errors ?? [];
}

async function launchUpgradedAppOffline() {
  const services = createFakeServices();
  await services.tokenStorage.setToken('token');
  await AsyncStorage.setMany(storedItems);
  await setDeviceConnected(false);
  return launchRuntime({ services });
}

async function readCachedData<Data>(useData: () => Data): Promise<Data> {
  const runtime = await launchUpgradedAppOffline();
  const { result } = renderHook(useData, {
    wrapper: ({ children }) => (
      <AppProviders runtime={runtime} services={runtime.services}>
        {children}
      </AppProviders>
    ),
  });
  return result.current;
}

test.each<[string, SchemaName, () => unknown]>([
  ['accounts', 'AccountList', () => useAccounts().data],
  ['analysis', 'AnalysisReport', () => useAnalysisReport().data],
  ['categories', 'CategoryResponse', () => useCategories().data?.[0]],
  ['category usage', 'CategoryUsage', () => useCategoryUsage().data],
  ['credit cards', 'CreditCardsReport', () => useCreditCards().data],
  ['currencies', 'CurrencyList', () => useCurrencies().data],
  ['forecast', 'ForecastReport', () => useForecast().data],
  ['home', 'HomeReport', () => useHomeReport().data],
  ['institutions', 'Institution', () => useInstitutions().data?.[0]],
  ['profile', 'ProfileResponse', () => useProfile().data],
  ['recurring items', 'RecurringItemsReport', () => useRecurringItems().data],
  ['review', 'TransactionResponse', () => useReviewQueue().data?.items[0]],
  ['rules', 'RuleResponse', () => useRules().data?.items[0]],
  ['runway', 'RunwayReport', () => useRunwayReport().data],
  ['transactions', 'TransactionResponse', () => useUnfilteredRows()?.[0]],
])('the %s query opens as a current %s', async (_name, schemaName, useData) => {
  expect(listSchemaErrors(schemaName, await readCachedData(useData))).toEqual(
    [],
  );
});

test('unsent edits still show on the cached rows', async () => {
  expect(await readCachedData(useUnfilteredRows)).toContainEqual(
    expect.objectContaining({ note: 'Invoice 1042' }),
  );
});

test('unsent edits still count in the Review queue', async () => {
  const queue = await readCachedData(() => useReviewQueue().data);

  expect(queue?.unreviewedCount).toBe(23);
});

test('unsent edits reach the server as valid requests', async () => {
  const { server } = await launchUpgradedAppOffline();
  const path = '/transactions/{transaction_id}';
  server.reply('PATCH', path, () => new Response('{"created_rules": []}'));

  await setDeviceConnected(true);

  await waitFor(() =>
    expect(server.getRequests('PATCH', path)).toHaveLength(2),
  );
  expect(
    server
      .getRequests('PATCH', path)
      .flatMap(({ body }) => listSchemaErrors('TransactionEdit', body)),
  ).toEqual([]);
});

test('the lock stays on', async () => {
  const { store } = await launchUpgradedAppOffline();

  expect(selectLockStatus(store.getState())).toBe('locked');
});

test('the preferences are kept', async () => {
  const { store } = await launchUpgradedAppOffline();

  expect(store.getState().preferences).toMatchObject({
    appearance: 'dark',
    language: 'zh-Hant',
  });
});
