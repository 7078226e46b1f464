import { NavigationContainer } from '@react-navigation/native';
import { Fragment } from 'react';
import { areas } from '../areas';
import { navigationRef } from '../navigation/navigationRef';
import { Stack } from '../navigation/navigators';
import { AccountLoadingScreen } from '../screens/core/AccountLoadingScreen';
import { linking } from './linking';
import { MainTabs } from './MainTabs';
import { useStackName, type StackName } from './stackName';
import { useNavigationTheme } from './useNavigationTheme';

function renderScreens(group: StackName | 'always') {
  return Object.entries(areas).map(([name, area]) => <Fragment key={name}>{area.screens?.[group]}</Fragment>);
}

function renderOverlays() {
  return Object.entries(areas).map(([name, area]) => <Fragment key={name}>{area.overlay}</Fragment>);
}

export function RootNavigator() {
  const stackName = useStackName();
  const theme = useNavigationTheme();
  if (stackName === null) return <AccountLoadingScreen />;

  // The key discards the history of the previous stack, which `always` screens would otherwise carry over.
  return (
    <NavigationContainer
      key={stackName}
      ref={navigationRef}
      theme={theme}
      linking={stackName === 'active' ? linking : undefined}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stackName === 'active' && <Stack.Screen name="Tabs" component={MainTabs} />}
        {renderScreens(stackName)}
        {renderScreens('always')}
      </Stack.Navigator>
      {stackName === 'active' && renderOverlays()}
    </NavigationContainer>
  );
}
