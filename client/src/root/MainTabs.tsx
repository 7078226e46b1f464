import { useTranslation } from 'react-i18next';
import { areas } from '../areas';
import { TabBar } from '../components/shared';
import { useUnreadMessageCount } from '../hooks/chat/useUnreadMessageCount';
import { Tab } from '../navigation/navigators';

export function MainTabs() {
  const { t } = useTranslation();
  const unreadMessageCount = useUnreadMessageCount();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`core.tabs.${route.name}`),
        tabBarBadge: route.name === 'Chats' ? unreadMessageCount : undefined,
      })}
    >
      {areas.pulse.tab}
      {areas.moments.tab}
      {areas.split.tab}
      {areas.chat.tab}
      {areas.profile.tab}
    </Tab.Navigator>
  );
}
