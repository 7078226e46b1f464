import { DatingPromptSheet } from '../components/profile/DatingPromptSheet';
import { Stack, Tab } from '../navigation/navigators';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ProfileSetupScreen } from '../screens/profile/ProfileSetupScreen';
import type { Area } from './area';

export const profileArea: Area = {
  screens: {
    onboarding: <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />,
    active: <Stack.Screen name="EditProfile" component={EditProfileScreen} />,
  },
  tab: <Tab.Screen name="Profile" component={ProfileScreen} />,
  overlay: <DatingPromptSheet />,
};
