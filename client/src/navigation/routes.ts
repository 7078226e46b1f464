import type { LegalDocumentName, PaidFeature } from '@nearlight/common';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SparkTarget } from '../stores/sparks/sparkTarget';

export type StoreFeature = PaidFeature | 'sparks' | 'ultraSparks';

export type TabRoutes = {
  Pulse: undefined;
  Moments: undefined;
  Split: undefined;
  Chats: undefined;
  Profile: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  NotEligible: undefined;
  Suspended: undefined;
  Settings: undefined;
  Help: undefined;
  DeleteAccount: undefined;
  Legal: { name: LegalDocumentName };

  Welcome: undefined;
  SignInEmail: undefined;
  SignInCode: { email: string };
  Passkeys: undefined;

  /** `sparkRecipientId` names the recipient of the Spark that waits for this purchase. */
  Store: { feature?: StoreFeature; sparkRecipientId?: string };

  Conversation: { chatId: string };
  ImageViewer: { chatId: string; messageId: string; uri: string; aspectRatio: number };

  BlockedList: undefined;
  EndedConversations: undefined;

  OwnMoments: undefined;
  OwnMoment: { momentId: string };

  Notifications: undefined;
  NotificationSettings: undefined;

  ProfileSetup: undefined;
  EditProfile: undefined;

  Sparks: undefined;
  ProfileDetail: SparkTarget;

  Verification: undefined;
  VerificationCapture: undefined;
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
