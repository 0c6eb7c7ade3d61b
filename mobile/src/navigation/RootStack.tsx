import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AppFrame } from '../components/app/AppFrame';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { ProfileSetupScreen } from '../screens/profile/ProfileSetupScreen';
import { useAuthStore } from '../store/authStore';
import { accountRoutes } from './routes/account';
import { adminRoutes } from './routes/admin';
import { checkInRoutes } from './routes/checkIns';
import { examRoutes } from './routes/exams';
import { partnerRoutes } from './routes/partners';
import { postRoutes } from './routes/posts';
import { roomRoutes } from './routes/rooms';
import { settingsRoutes } from './routes/settings';
import { statisticsRoutes } from './routes/statistics';
import { timerRoutes } from './routes/timer';
import { Tabs } from './Tabs';

function useIsSignedOut(): boolean {
  return useAuthStore((state) => state.user === null);
}

function useNeedsProfile(): boolean {
  return useAuthStore((state) => state.user?.isProfileComplete === false);
}

export function useHasProfile(): boolean {
  return useAuthStore((state) => state.user?.isProfileComplete === true);
}

function useIsAdmin(): boolean {
  return useAuthStore(
    (state) => state.user?.isProfileComplete === true && state.user.role === 'admin',
  );
}

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => <AppFrame>{children}</AppFrame>,
  groups: {
    SignedOut: {
      if: useIsSignedOut,
      screens: { SignIn: { screen: SignInScreen, linking: 'sign-in' } },
    },
    NewAccount: {
      if: useNeedsProfile,
      screens: { ProfileSetup: { screen: ProfileSetupScreen, linking: 'profile-setup' } },
    },
    Learner: {
      if: useHasProfile,
      screens: {
        Tabs: { screen: Tabs },
        ...timerRoutes,
        ...statisticsRoutes,
        ...examRoutes,
        ...checkInRoutes,
        ...partnerRoutes,
        ...roomRoutes,
        ...postRoutes,
        ...settingsRoutes,
        ...accountRoutes,
      },
    },
    Admin: { if: useIsAdmin, screens: adminRoutes },
  },
});

type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's
    interface RootParamList extends RootStackParamList {}
  }
}
