import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from '../areas/account';
import type { AuthRoutes } from '../areas/auth';
import type { BillingRoutes } from '../areas/billing';
import type { ChatRoutes } from '../areas/chat';
import type { MediaRoutes } from '../areas/media';
import type { ModerationRoutes } from '../areas/moderation';
import type { MomentsRoutes } from '../areas/moments';
import type { NotificationsRoutes } from '../areas/notifications';
import type { ProfileRoutes } from '../areas/profile';
import type { SparksRoutes } from '../areas/sparks';
import type { VerificationRoutes } from '../areas/verification';

export type TabRoutes = {
  Pulse: undefined;
  Moments: undefined;
  Split: undefined;
  Chats: undefined;
  Profile: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  AuthRoutes &
  BillingRoutes &
  ChatRoutes &
  MediaRoutes &
  ModerationRoutes &
  MomentsRoutes &
  NotificationsRoutes &
  ProfileRoutes &
  SparksRoutes &
  VerificationRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
