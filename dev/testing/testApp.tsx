import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderAsync } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { LocalDataProvider } from '../../mobile/src/components/sync/LocalDataProvider';
import { OverlayHost, ToastHost } from '../../mobile/src/components/ui';
import { initializeI18n, type Language } from '../../mobile/src/locales/i18n';
import { http } from '../../mobile/src/services/api/client';
import type { Profile } from '../../mobile/src/services/api/generated';
import { createQueryClient } from '../../mobile/src/services/api/queryClient';
import { ServicesContext } from '../../mobile/src/services/ServicesContext';
import { useAuthStore } from '../../mobile/src/store/authStore';
import { useToastStore } from '../../mobile/src/store/toastStore';
import { lightTheme } from '../../mobile/src/styles/theme';
import { createDevActions, type DevActions } from '../devActions';
import { createDevControls, type DevControls } from '../devControls';
import { buildProfile, createTestServices, type TestServices } from './testServices';

export interface TestApp {
  services: TestServices;
  controls: DevControls;
  actions: DevActions;
  /** Mocks HTTP: `api.onGet('/exams').reply(200, page)`. Other requests get status 404. */
  api: MockAdapter;
  /** `navigation.getCurrentRoute()` tells where the screen navigated. */
  navigation: NavigationContainerRef<ParamListBase>;
  render(element: ReactElement, options?: RenderOptions): Promise<void>;
}

interface RenderOptions {
  /** Fields of the signed-in user, or null to render signed out. */
  user?: Partial<Profile> | null;
  language?: Language;
  /** Routes that the screen may navigate to. They render nothing. */
  routeNames?: string[];
}

const Stack = createNativeStackNavigator();

// Queries settle outside a test's own events, and React expects every update inside `act`.
notifyManager.setNotifyFunction(act);

beforeEach(async () => {
  await AsyncStorage.clear();
  useToastStore.setState({ toast: null });
  onlineManager.setOnline(true);
});

/** Arrange with `api`, `services` and `actions`, then `render` a screen in the app's providers. */
export function createTestApp(): TestApp {
  const controls = createDevControls();
  const services = createTestServices(controls);
  const api = new MockAdapter(http);
  const navigation = createNavigationContainerRef<ParamListBase>();
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  // A finite `gcTime` starts timers that keep Jest's process alive.
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });

  async function render(element: ReactElement, options: RenderOptions = {}): Promise<void> {
    const user = options.user === null ? null : buildProfile(options.user);
    initializeI18n(options.language ?? 'en');
    useAuthStore.setState({ user, token: user && 'token', wasTokenRefused: false });
    const screens = (
      <NavigationContainer ref={navigation}>
        <OverlayHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="ScreenUnderTest">{() => element}</Stack.Screen>
            {options.routeNames?.map((name) => (
              <Stack.Screen key={name} name={name}>
                {() => null}
              </Stack.Screen>
            ))}
          </Stack.Navigator>
        </OverlayHost>
        <ToastHost />
      </NavigationContainer>
    );
    await renderAsync(
      <ServicesContext value={services}>
        <GestureHandlerRootView>
          <PaperProvider theme={lightTheme}>
            <QueryClientProvider client={queryClient}>
              {user ? <LocalDataProvider userId={user.id}>{screens}</LocalDataProvider> : screens}
            </QueryClientProvider>
          </PaperProvider>
        </GestureHandlerRootView>
      </ServicesContext>,
    );
  }

  return { services, controls, actions: createDevActions(controls), api, navigation, render };
}
