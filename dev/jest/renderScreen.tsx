import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Profile } from '../../src/api/profile';
import { AppProviders } from '../../src/app/AppProviders';
import { renderScreenLayout } from '../../src/app/navigation/renderScreenLayout';
import type { RootStackParamList } from '../../src/app/navigation/types';
import { OverlayHost } from '../../src/components';
import {
  launchRuntime,
  signInUser,
  TEST_PROFILE,
  type TestRuntime,
  type TestRuntimeOptions,
} from './testRuntime';

// The type makes this list fail to compile when a route is missing.
const ROUTE_NAMES = Object.keys({
  Accounts: true,
  BusinessDetails: true,
  Categories: true,
  CodeEntry: true,
  CreditCards: true,
  FilteredTransactions: true,
  Forecast: true,
  Onboarding: true,
  RecurringItems: true,
  Rules: true,
  Runway: true,
  StatementImport: true,
  Tabs: true,
  TransactionDetail: true,
  Welcome: true,
} satisfies Record<keyof RootStackParamList, true>);

const Stack = createNativeStackNavigator();
const BlankScreen = () => null;

export interface RenderOptions extends TestRuntimeOptions {
  isSignedIn?: boolean;
  /** Overrides for TEST_PROFILE, or null for a user who has not finished onboarding. */
  profile?: Partial<Profile> | null;
  /** The screen's route params. */
  params?: object;
  /** A runtime that is already running, such as one from `relaunchRuntime`. */
  runtime?: TestRuntime;
}

async function prepareRuntime({
  isSignedIn = true,
  profile = {},
  ...options
}: RenderOptions): Promise<TestRuntime> {
  const runtime = await launchRuntime(options);
  if (isSignedIn) {
    await signInUser(
      runtime,
      undefined,
      profile && { ...TEST_PROFILE, ...profile },
    );
  }
  return runtime;
}

/**
 * Renders `component` on the real providers and data layer, as the route
 * 'Subject' above 'Tabs'. Every other route is blank.
 */
export async function renderScreen<Props>(
  component: ComponentType<Props>,
  options: RenderOptions = {},
) {
  const runtime = options.runtime ?? (await prepareRuntime(options));
  const navigation = createNavigationContainerRef<RootStackParamList>();
  const initialState = {
    routes: [{ name: 'Tabs' }, { name: 'Subject', params: options.params }],
  };
  render(
    <GestureHandlerRootView>
      <AppProviders runtime={runtime} services={runtime.services}>
        <OverlayHost>
          <NavigationContainer ref={navigation} initialState={initialState}>
            <Stack.Navigator
              screenLayout={renderScreenLayout}
              screenOptions={{ headerShown: false }}
            >
              <Stack.Screen
                name="Subject"
                component={component as ComponentType}
              />
              {ROUTE_NAMES.map(name => (
                <Stack.Screen key={name} name={name} component={BlankScreen} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </OverlayHost>
      </AppProviders>
    </GestureHandlerRootView>,
  );
  await act(async () => {});
  return { ...runtime, navigation };
}

export function renderElement(element: ReactElement, options?: RenderOptions) {
  return renderScreen(() => element, options);
}
