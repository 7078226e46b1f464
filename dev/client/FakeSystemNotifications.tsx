import {
  Button,
  Entrance,
  HeroBackground,
  IconButton,
  IconTile,
  Text,
  useTopInset,
} from '@nearlight/client/src/components/shared';
import type { PushAction } from '@nearlight/client/src/stores/notifications/pushStore';
import { hasSparkAction, SECOND_MS, SHADOWS, type PushMessage } from '@nearlight/common';
import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppProcess } from './appProcess';
import type { FakePush } from './FakePush';

const BANNER_DURATION_MS = 8 * SECOND_MS;

const launchApp = () => useAppProcess.setState({ isRunning: true });

function PushBanner({ push, message: { title, body, data } }: { push: FakePush; message: PushMessage }) {
  const sparkLabel = useStore(push.store, ({ labels }) => labels?.sparkAction ?? 'Spark');
  const top = useTopInset();

  function sendResponse(action: PushAction) {
    push.respond(action, data);
    launchApp();
  }

  return (
    <View role="region" aria-label="Push notification" className="absolute inset-x-3" style={{ top }}>
      <Entrance key={data.pushId}>
        <View
          className="flex-row items-center gap-1 rounded-card border border-border bg-surface py-3 pl-3 pr-1"
          style={{ boxShadow: SHADOWS.floating }}
        >
          <Pressable role="button" onPress={() => sendResponse('open')} className="flex-1 flex-row items-center gap-3">
            <IconTile icon="radio-outline" />
            <View className="flex-1">
              <Text variant="label" weight="bold" numberOfLines={1}>
                {title}
              </Text>
              <Text variant="caption">{body}</Text>
            </View>
          </Pressable>
          {hasSparkAction(data.kind) && (
            <Button size="small" icon="flash" label={sparkLabel} onPress={() => sendResponse('spark')} />
          )}
          <IconButton
            variant="plain"
            icon="close"
            label="Dismiss"
            onPress={() => push.store.setState({ banner: null })}
          />
        </View>
      </Entrance>
    </View>
  );
}

/** Draws FakePush's banner, and a lock screen while the app is not running. */
export function FakeSystemNotifications({ push }: { push: FakePush }) {
  const banner = useStore(push.store, (state) => state.banner);
  const isRunning = useAppProcess((state) => state.isRunning);

  useEffect(() => {
    if (isRunning) {
      const timer = setTimeout(() => push.store.setState({ banner: null }), BANNER_DURATION_MS);
      return () => clearTimeout(timer);
    }
    const timer = setInterval(() => void push.fetchPushes(), SECOND_MS);
    return () => clearInterval(timer);
  }, [push, banner, isRunning]);

  return (
    <>
      {!isRunning && (
        <View className="flex-1 items-center justify-center gap-4 overflow-hidden px-5">
          <HeroBackground />
          <Text variant="heading" color="onHero">
            Nearlight is not running
          </Text>
          <Button variant="onHeroMuted" label="Open without the notification" onPress={launchApp} />
        </View>
      )}
      {banner !== null && <PushBanner push={push} message={banner} />}
    </>
  );
}
