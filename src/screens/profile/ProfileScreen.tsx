import { useNavigation } from '@react-navigation/native';

import { useProfile } from '@/api/profile';
import { Screen } from '@/components/Screen';

import { ProfileHeader } from './components/ProfileHeader';
import { OwnerMenu } from './OwnerMenu';
import { SettingsMenu } from './SettingsMenu';

/** A courier or a moderator has nothing but settings, so their tab shows those directly. */
export function ProfileScreen() {
  const navigation = useNavigation();
  const profile = useProfile();
  return (
    <Screen
      header={<ProfileHeader profile={profile} onEdit={() => navigation.navigate('EditProfile')} />}
    >
      {profile.role === 'owner' ? <OwnerMenu /> : <SettingsMenu />}
    </Screen>
  );
}
