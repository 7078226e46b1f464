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
  IoLockClosed,
  IoLockOpen,
  IoPerson,
  IoPersonAdd,
  IoReader,
} from 'react-icons/io5';
import type { Tone } from '../components/shared/Tag';

export const TARGET_TYPES: Record<TargetType, { label: string; noun: string; icon: IconType }> = {
  user: { label: 'Profile', noun: 'profile', icon: IoPerson },
  moment: { label: 'Moment', noun: 'Moment', icon: IoReader },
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

const HIDE_DETAILS: ActionDetails = {
  verb: 'Hide',
  pastTense: 'Hidden',
  icon: IoEyeOff,
  tone: 'primary',
  consequence: 'Members stop seeing it. You can restore it from the member’s page for up to 30 days.',
  commonReasons: ['Harassment', 'Hate', 'Sexually explicit', 'Spam or scam', 'Private details'],
};

export const ACTIONS: Record<ModeratorAction, ActionDetails> = {
  dismiss: {
    verb: 'Dismiss',
    pastTense: 'Dismissed',
    icon: IoCheckmark,
    tone: 'neutral',
    consequence: 'It leaves the queue, and nothing is hidden. Only moderators see the reason.',
    commonReasons: ['Within the rules', 'Not enough evidence', 'Flagged by mistake', 'Already dealt with'],
  },
  approve: {
    verb: 'Approve',
    pastTense: 'Rewrite approved',
    icon: IoCheckmark,
    tone: 'info',
    consequence: 'Members see the profile again, and its chats resume. Any reports shown here are dismissed.',
    commonReasons: ['Now within the rules'],
  },
  hide: HIDE_DETAILS,
  hideMessages: { ...HIDE_DETAILS, pastTense: 'Messages hidden' },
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
    consequence:
      'They disappear for everyone and their chats close, as do other accounts of their mailbox. They will read the reason that you give.',
    commonReasons: ['Harassing other members', 'Threats or hate', 'Under 18', 'Scam or spam', 'Fake profile'],
  },
  reinstate: {
    verb: 'Reinstate',
    pastTense: 'Reinstated',
    icon: IoPersonAdd,
    tone: 'info',
    consequence:
      'They can use Nearlight again. Their Sparks return, and chats closed in the last 28 days reopen. Hidden content stays hidden.',
    commonReasons: ['Appeal upheld', 'Suspended by mistake', 'Age confirmed'],
  },
  placeHold: {
    verb: 'Place hold',
    pastTense: 'Hold placed',
    icon: IoLockClosed,
    tone: 'primary',
    consequence:
      'Reports about this member and their flagged or hidden content are kept until the hold is lifted, even if an account is deleted. The member isn’t told.',
    commonReasons: ['Reported to the authorities', 'Request from the authorities', 'Under investigation'],
  },
  liftHold: {
    verb: 'Lift hold',
    pastTense: 'Hold lifted',
    icon: IoLockOpen,
    tone: 'danger',
    consequence: 'Evidence that only the hold has kept is deleted. This can’t be undone.',
    commonReasons: ['The authorities have the evidence', 'Not a child-safety case'],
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
