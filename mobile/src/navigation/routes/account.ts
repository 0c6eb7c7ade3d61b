import { AccountDataScreen } from '../../screens/account/AccountDataScreen';

export const accountRoutes = {
  AccountData: { screen: AccountDataScreen, linking: 'settings/data' },
};
