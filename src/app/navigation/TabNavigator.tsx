import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

import { TabBar } from '../../components';
import { AnalysisScreen } from '../../screens/analysis/AnalysisScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { ReviewScreen } from '../../screens/review/ReviewScreen';
import { useReviewCount } from '../../screens/review/useReviewCount';
import { TransactionsScreen } from '../../screens/transactions/TransactionsScreen';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { accountsOpened } from '../../state/sessionSlice';
import { renderScreenLayout } from './renderScreenLayout';
import type { StackScreenProps, TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function TabBarWithCount(props: BottomTabBarProps) {
  return <TabBar {...props} reviewCount={useReviewCount()} />;
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBarWithCount {...props} />;
}

export function TabNavigator({ navigation }: StackScreenProps<'Tabs'>) {
  const dispatch = useAppDispatch();
  const shouldOpenAccounts = useAppSelector(
    state => state.session.shouldOpenAccounts,
  );

  useEffect(() => {
    if (shouldOpenAccounts) {
      navigation.navigate('Accounts');
      dispatch(accountsOpened());
    }
  }, [dispatch, navigation, shouldOpenAccounts]);

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Transactions" component={TransactionsScreen} />
      <Tab.Screen name="Review" component={ReviewScreen} />
      <Tab.Screen name="Analysis" component={AnalysisScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
