import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { useRefreshOnFocus } from './useRefreshOnFocus';

const Tabs = createBottomTabNavigator();
const navigationRef = createNavigationContainerRef();
const refresh = jest.fn();

const HomeScreen = () => null;

function ListScreen() {
  useRefreshOnFocus(refresh);
  return null;
}

const openTab = (name) => act(async () => navigationRef.navigate(name));

beforeEach(() => {
  refresh.mockClear();
  render(
    <NavigationContainer ref={navigationRef}>
      <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="List" component={ListScreen} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
});

it('refreshes once when the screen first opens', async () => {
  await openTab('List');

  expect(refresh).toHaveBeenCalledTimes(1);
});

it('refreshes again when the screen regains focus', async () => {
  await openTab('List');
  await openTab('Home');
  refresh.mockClear();

  await openTab('List');

  expect(refresh).toHaveBeenCalledTimes(1);
});
