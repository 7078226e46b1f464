import { Stack } from '../navigation/navigators';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { HelpScreen } from '../screens/account/HelpScreen';
import { LegalScreen } from '../screens/account/LegalScreen';
import { NotEligibleScreen } from '../screens/account/NotEligibleScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { SuspendedScreen } from '../screens/account/SuspendedScreen';
import { getServices } from '../services/services';
import type { Area } from './area';

export const accountArea: Area = {
  screens: {
    ineligible: <Stack.Screen name="NotEligible" component={NotEligibleScreen} />,
    suspended: <Stack.Screen name="Suspended" component={SuspendedScreen} />,
    active: (
      <>
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
      </>
    ),
    always: (
      <>
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </>
    ),
  },
  // Covers a file that was shared before the last launch.
  startListeners: () => getServices().fileSystem.deleteSharedFiles,
};
