import { DatingPromptSheet } from '../components/profile/DatingPromptSheet';
import { Stack, Tab } from '../navigation/navigators';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ProfileSetupScreen } from '../screens/profile/ProfileSetupScreen';
import { clearSetupDraft } from '../stores/profile/profileSetupStore';
import type { Area } from './area';

export const profileArea: Area = {
  screens: {
    onboarding: <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />,
    active: <Stack.Screen name="EditProfile" component={EditProfileScreen} />,
  },
  tab: <Tab.Screen name="Profile" component={ProfileScreen} />,
  overlay: <DatingPromptSheet />,
  startListeners() {
    // The draft holds the dating answers, which must not outlast their erasure from the profile.
    clearSetupDraft();
    return () => {};
  },
};
