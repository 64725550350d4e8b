import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AccountsScreen } from '../../screens/accounts/AccountsScreen';
import { CategoriesScreen } from '../../screens/categories/CategoriesScreen';
import { RulesScreen } from '../../screens/categories/RulesScreen';
import { CreditCardsScreen } from '../../screens/creditCards/CreditCardsScreen';
import { ForecastScreen } from '../../screens/forecast/ForecastScreen';
import { RecurringItemsScreen } from '../../screens/forecast/RecurringItemsScreen';
import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import { BusinessDetailsScreen } from '../../screens/profile/BusinessDetailsScreen';
import { RunwayScreen } from '../../screens/runway/RunwayScreen';
import { StatementImportScreen } from '../../screens/statements/StatementImportScreen';
import { FilteredTransactionsScreen } from '../../screens/transactions/FilteredTransactionsScreen';
import { TransactionDetailScreen } from '../../screens/transactions/TransactionDetailScreen';
import { CodeEntryScreen } from '../../screens/welcome/CodeEntryScreen';
import { WelcomeScreen } from '../../screens/welcome/WelcomeScreen';
import { useAppSelector } from '../../state/hooks';
import { selectIsSignedIn } from '../../state/sessionSlice';
import { renderScreenLayout } from './renderScreenLayout';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26, a swipe anywhere goes back by default, which competes with dragging on a chart.
  fullScreenGestureEnabled: false,
};

export function RootNavigator() {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOnboarded = useAppSelector(state => state.session.isOnboarded);

  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={SCREEN_OPTIONS}
    >
      {!isSignedIn && (
        <>
          <Stack.Screen
            name="Welcome"
            component={WelcomeScreen}
            options={{ animationTypeForReplace: 'pop' }}
          />
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        </>
      )}
      {isSignedIn && !isOnboarded && (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {isSignedIn && isOnboarded && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="FilteredTransactions"
            component={FilteredTransactionsScreen}
          />
          <Stack.Screen
            name="TransactionDetail"
            component={TransactionDetailScreen}
          />
          <Stack.Screen name="Accounts" component={AccountsScreen} />
          <Stack.Screen name="CreditCards" component={CreditCardsScreen} />
          <Stack.Screen name="Runway" component={RunwayScreen} />
          <Stack.Screen name="Forecast" component={ForecastScreen} />
          <Stack.Screen
            name="RecurringItems"
            component={RecurringItemsScreen}
          />
          <Stack.Screen name="Categories" component={CategoriesScreen} />
          <Stack.Screen name="Rules" component={RulesScreen} />
          <Stack.Screen
            name="BusinessDetails"
            component={BusinessDetailsScreen}
          />
          <Stack.Screen
            name="StatementImport"
            component={StatementImportScreen}
          />
        </>
      )}
    </Stack.Navigator>
  );
}
