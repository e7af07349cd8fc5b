import { AboutScreen } from './AboutScreen';
import { ChangeContactScreen } from './ChangeContactScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';

export type Params = {
  Settings: undefined;
  EditProfile: undefined;
  ChangeContact: { method: 'phone' | 'email' };
  About: undefined;
  DeleteAccount: undefined;
};

export const stackScreens = {
  Settings: SettingsScreen,
  EditProfile: EditProfileScreen,
  ChangeContact: ChangeContactScreen,
  About: AboutScreen,
  DeleteAccount: DeleteAccountScreen,
};
export const tabScreens = { Profile: ProfileScreen };
