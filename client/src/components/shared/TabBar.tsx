import { SHADOWS } from '@nearlight/common';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { playHaptic } from '../../core/haptics';
import { useColors } from '../../hooks/shared/useColors';
import { useWindowSize } from '../../hooks/shared/useWindowSize';
import { BackgroundFade } from './BackgroundFade';
import { useBottomBar } from './bottomBars';
import { CountBadge } from './CountBadge';
import { Entrance } from './Entrance';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { TAB_BAR_HEIGHT, useBottomInset } from './insets';
import { Text } from './Text';

const TAB_ICONS: Record<string, { active: IconName; inactive: IconName }> = {
  Pulse: { active: 'radio', inactive: 'radio-outline' },
  Moments: { active: 'sparkles', inactive: 'sparkles-outline' },
  Split: { active: 'copy', inactive: 'copy-outline' },
  Chats: { active: 'chatbubble', inactive: 'chatbubble-outline' },
  Profile: { active: 'person', inactive: 'person-outline' },
};

interface TabProps {
  routeName: string;
  label: string;
  badgeCount: number;
  isActive: boolean;
  isNarrow: boolean;
  onPress: () => void;
}

function Tab({ routeName, label, badgeCount, isActive, isNarrow, onPress }: TabProps) {
  const { t } = useTranslation();
  const icons = TAB_ICONS[routeName];
  const activeClassName = `shrink bg-activeTab ${isNarrow ? 'gap-1 px-2.5' : 'gap-1.5 px-4'}`;

  return (
    <Pressable
      role="tab"
      aria-label={badgeCount > 0 ? t('shared.labelWithCount', { label, count: badgeCount }) : label}
      aria-selected={isActive}
      onPress={onPress}
      className={`h-12 flex-row items-center justify-center rounded-full active:opacity-60 ${isActive ? activeClassName : 'min-w-11 grow'}`}
    >
      <View>
        {icons !== undefined && (
          <Icon
            name={isActive ? icons.active : icons.inactive}
            size={isActive && isNarrow ? 19 : 23}
            color={isActive ? 'onPrimaryContainer' : 'textMuted'}
          />
        )}
        {!isActive && <CountBadge count={badgeCount} className="absolute -top-2 left-3" />}
      </View>
      {isActive && (
        <Entrance effect="pop">
          <Text
            variant={isNarrow ? 'caption' : 'label'}
            weight="bold"
            color="onPrimaryContainer"
            numberOfLines={1}
            maxFontSizeMultiplier={isNarrow ? 1 : 1.2}
          >
            {label}
          </Text>
        </Entrance>
      )}
    </Pressable>
  );
}

/** Reads each tab's `title` and numeric `tabBarBadge` option. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const colors = useColors();
  const bottom = useBottomInset();
  const isNarrow = useWindowSize().isSmallPhone;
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
        className={`absolute rounded-full bg-surface ${isNarrow ? 'inset-x-2' : 'inset-x-4'}`}
        style={{ bottom, height: TAB_BAR_HEIGHT, boxShadow: SHADOWS.floating }}
      >
        <View
          role="tablist"
          className="flex-1 flex-row items-center overflow-hidden rounded-full border border-border/70 px-2"
        >
          <GradientFill gradient={[colors.tabBar, colors.tabBarEnd]} direction="horizontal" />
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
                isNarrow={isNarrow}
                onPress={selectTab}
              />
            );
          })}
        </View>
      </View>
    </>
  );
}
