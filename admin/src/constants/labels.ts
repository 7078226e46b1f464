import type { ModerationCategory, ModeratorAction, ReportReason, TargetType } from '@nearlight/common';
import type { IconType } from 'react-icons';
import {
  IoArrowUndo,
  IoBan,
  IoChatbubble,
  IoCheckmark,
  IoEye,
  IoEyeOff,
  IoFlash,
  IoPerson,
  IoPersonAdd,
  IoSparkles,
} from 'react-icons/io5';
import type { Tone } from '../components/shared/Tag';

export const TARGET_TYPES: Record<TargetType, { label: string; noun: string; icon: IconType }> = {
  user: { label: 'Profile', noun: 'profile', icon: IoPerson },
  moment: { label: 'Moment', noun: 'Moment', icon: IoSparkles },
  momentReply: { label: 'Reply', noun: 'reply', icon: IoArrowUndo },
  spark: { label: 'Spark', noun: 'Spark message', icon: IoFlash },
  message: { label: 'Message', noun: 'message', icon: IoChatbubble },
};

export const REASON_LABELS: Record<ReportReason | ModerationCategory, string> = {
  spam: 'Spam',
  harassment: 'Harassment',
  explicit: 'Explicit',
  underage: 'Under 18',
  fake: 'Fake profile',
  other: 'Other',
  threat: 'Threat',
  selfHarm: 'Urges self-harm',
  hate: 'Hate',
  paidSex: 'Paid sex',
  scam: 'Scam',
  impersonation: 'Impersonation',
  contactDetails: 'Contact details',
};

interface ActionDetails {
  verb: string;
  pastTense: string;
  icon: IconType;
  tone: Tone;
  /** What the action does, for its dialog. */
  consequence: string;
  commonReasons: string[];
}

export const ACTIONS: Record<ModeratorAction, ActionDetails> = {
  dismiss: {
    verb: 'Dismiss',
    pastTense: 'Dismissed',
    icon: IoCheckmark,
    tone: 'neutral',
    consequence: 'It leaves the queue, and the content stays visible. Only moderators see the reason.',
    commonReasons: ['Within the rules', 'Not enough evidence', 'Flagged by mistake', 'Already dealt with'],
  },
  hide: {
    verb: 'Hide',
    pastTense: 'Hidden',
    icon: IoEyeOff,
    tone: 'primary',
    consequence: 'Members stop seeing it at once. You can restore it from the member’s page.',
    commonReasons: ['Harassment', 'Hate', 'Sexually explicit', 'Spam or scam', 'Private details'],
  },
  restore: {
    verb: 'Restore',
    pastTense: 'Restored',
    icon: IoEye,
    tone: 'info',
    consequence: 'Members see it again. Only moderators see the reason.',
    commonReasons: ['Hidden by mistake', 'Appeal upheld'],
  },
  suspend: {
    verb: 'Suspend',
    pastTense: 'Suspended',
    icon: IoBan,
    tone: 'danger',
    consequence: 'They disappear for everyone at once and their chats close. They will read the reason that you give.',
    commonReasons: ['Harassing other members', 'Threats or hate', 'Under 18', 'Scam or spam', 'Fake profile'],
  },
  reinstate: {
    verb: 'Reinstate',
    pastTense: 'Reinstated',
    icon: IoPersonAdd,
    tone: 'info',
    consequence:
      'They can use Nearlight again, and chats closed in the last 28 days reopen. Hidden content stays hidden.',
    commonReasons: ['Appeal upheld', 'Suspended by mistake', 'Age confirmed'],
  },
};

export const MESSAGE_KIND_LABELS = {
  text: '',
  image: 'Image',
  voice: 'Voice message',
  plan: 'Plan to meet',
  planResponse: 'Answer to a plan',
  unknown: 'Message',
};
