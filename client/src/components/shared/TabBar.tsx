import { SHADOWS } from '@nearlight/common';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { MOMENT_ICON, type IconName } from '../../constants/icons';
import { playHaptic } from '../../core/haptics';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { BackgroundFade } from './BackgroundFade';
import { useBottomBar } from './bottomBars';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { TAB_BAR_HEIGHT, useBottomInset } from './insets';
import { Text } from './Text';

const TAB_ICONS: Record<string, { active: IconName; inactive: IconName }> = {
  Pulse: { active: 'radio', inactive: 'radio-outline' },
  Moments: { active: MOMENT_ICON, inactive: `${MOMENT_ICON}-outline` },
  Split: { active: 'swap-horizontal', inactive: 'swap-horizontal-outline' },
  Chats: { active: 'chatbubble', inactive: 'chatbubble-outline' },
  Profile: { active: 'person', inactive: 'person-outline' },
};

interface TabProps {
  routeName: string;
  label: string;
  badgeCount: number;
  isActive: boolean;
  onPress: () => void;
}

function Tab({ routeName, label, badgeCount, isActive, onPress }: TabProps) {
  const { t } = useTranslation();
  const { isSmallPhone } = useWindowSize();
  const icons = TAB_ICONS[routeName];
  const color = isActive ? 'onPrimaryContainer' : 'textMuted';

  // A tab grows from its label's width, so that the longest label fits at 320 points.
  return (
    <Pressable
      role="tab"
      aria-label={badgeCount > 0 ? t('shared.labelWithCount', { label, count: badgeCount }) : label}
      aria-selected={isActive}
      onPress={onPress}
      className={`grow items-center justify-center gap-px rounded-full px-1.5 active:opacity-60 ${isSmallPhone ? 'min-w-12' : 'min-w-14'} ${isActive ? 'bg-activeTab' : ''}`}
    >
      <View>
        {icons !== undefined && <Icon name={isActive ? icons.active : icons.inactive} size={22} color={color} />}
        <CountBadge count={badgeCount} className="absolute -top-1.5 left-3.5" />
      </View>
      <Text variant="footnote" weight="semibold" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Reads each tab's `title` and numeric `tabBarBadge` option. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const bottom = useBottomInset();
  const { isSmallPhone } = useWindowSize();
  useBottomBar(bottom + TAB_BAR_HEIGHT);

  return (
    <>
      <View
        className="pointer-events-none absolute inset-x-0 bottom-0 bg-background"
        style={{ height: bottom + TAB_BAR_HEIGHT / 3 }}
      >
        <BackgroundFade height={TAB_BAR_HEIGHT} />
      </View>
      <View
        role="tablist"
        className={`absolute flex-row rounded-full border border-border/70 bg-tabBar p-1 ${isSmallPhone ? 'inset-x-2' : 'inset-x-3.5'}`}
        style={{ bottom, height: TAB_BAR_HEIGHT, boxShadow: SHADOWS.floating }}
      >
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isActive = index === state.index;

          function selectTab() {
            const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (isActive || event.defaultPrevented) return;
            playHaptic('selection');
            navigation.navigate(route.name, route.params);
          }

          return (
            <Tab
              key={route.key}
              routeName={route.name}
              label={options?.title ?? route.name}
              badgeCount={Number(options?.tabBarBadge ?? 0)}
              isActive={isActive}
              onPress={selectTab}
            />
          );
        })}
      </View>
    </>
  );
}
