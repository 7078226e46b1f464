import { KIND_ICONS } from '@nearlight/client/src/components/notifications/kindIcons';
import { ListRow, RowGroup, SegmentedControl, SwitchRow } from '@nearlight/client/src/components/shared';
import { useAuthStore } from '@nearlight/client/src/core/authStore';
import type { Permission } from '@nearlight/client/src/core/permission';
import { useAction } from '@nearlight/client/src/hooks/shared/useAction';
import { updatePushRegistration } from '@nearlight/client/src/services/notifications/pushRegistration';
import { notificationKindSchema, type NotificationKind } from '@nearlight/common';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { callDevServer } from '../../devApi';
import { useAppProcess } from '../appProcess';
import { DEV_HOST } from '../devHost';
import type { DevMenuSectionProps } from './sectionProps';

const PERMISSION_OPTIONS: { value: Permission; label: string }[] = [
  { value: 'requestable', label: 'Not asked' },
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
];

const KIND_TITLES: Record<NotificationKind, string> = {
  sparkReceived: 'Spark received',
  sparkAccepted: 'Spark accepted',
  message: 'New message',
  momentReply: 'Moment reply',
  nearby: 'Nearby profile',
  momentHidden: 'Moment hidden',
};

export function PushSection({ fakes: { push }, closeMenu }: DevMenuSectionProps) {
  const userId = useAuthStore((state) => state.userId);
  const permission = useStore(push.store, (state) => state.permission);
  const [isColdStart, setIsColdStart] = useState(false);

  function setPermission(nextPermission: Permission) {
    push.store.setState({ permission: nextPermission });
    updatePushRegistration();
  }

  const emit = useAction(async (kind: NotificationKind) => {
    if (userId === null) throw new Error('Sign in first.');
    await callDevServer(DEV_HOST, 'emitNotification', { userId, kind });
    if (isColdStart) useAppProcess.setState({ isRunning: false });
    closeMenu();
  });

  const hint = permission === 'granted' ? undefined : 'Without permission, these appear only in the app.';
  return (
    <RowGroup title="Push" footnote={emit.error ? String(emit.error) : hint}>
      <View className="p-3.5">
        <SegmentedControl options={PERMISSION_OPTIONS} value={permission} onChange={setPermission} />
      </View>
      <SwitchRow
        icon="power-outline"
        title="As a cold start"
        subtitle="Stops the app before the push arrives"
        value={isColdStart}
        onValueChange={setIsColdStart}
      />
      {notificationKindSchema.options.map((kind) => (
        <ListRow key={kind} icon={KIND_ICONS[kind]} title={KIND_TITLES[kind]} onPress={() => emit.run(kind)} />
      ))}
    </RowGroup>
  );
}
