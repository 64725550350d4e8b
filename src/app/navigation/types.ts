import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { paths } from '../../api/schema';

export type TransactionFilters = Omit<
  NonNullable<paths['/transactions']['get']['parameters']['query']>,
  'cursor' | 'limit'
>;

export type TabParamList = {
  Home: undefined;
  Transactions: undefined;
  Review: undefined;
  Analysis: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  CodeEntry: { email: string };
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  FilteredTransactions: { filters: TransactionFilters };
  TransactionDetail: { transactionId: string };
  Accounts: undefined;
  CreditCards: undefined;
  Runway: undefined;
  Forecast: undefined;
  RecurringItems: undefined;
  Categories: undefined;
  Rules: undefined;
  BusinessDetails: undefined;
  /** `accountId` selects an existing imported account. */
  StatementImport: { accountId?: string } | undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
