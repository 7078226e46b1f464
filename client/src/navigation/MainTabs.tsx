import { areas } from '../areas';
import { Tab } from './navigators';

export function MainTabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      {areas.pulse.tab}
      {areas.moments.tab}
      {areas.split.tab}
      {areas.chat.tab}
      {areas.profile.tab}
    </Tab.Navigator>
  );
}
