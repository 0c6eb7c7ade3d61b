import { EditProfileScreen } from '../../screens/profile/EditProfileScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';

export const settingsRoutes = {
  Settings: { screen: SettingsScreen, linking: 'settings' },
  EditProfile: { screen: EditProfileScreen, linking: 'settings/profile' },
};
