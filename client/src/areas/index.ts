import { accountArea } from './account';
import { authArea } from './auth';
import { billingArea } from './billing';
import { chatArea } from './chat';
import { mediaArea } from './media';
import { moderationArea } from './moderation';
import { momentsArea } from './moments';
import { notificationsArea } from './notifications';
import { profileArea } from './profile';
import { pulseArea } from './pulse';
import { sparksArea } from './sparks';
import { splitArea } from './split';
import { verificationArea } from './verification';

/** Screens are registered in this order, and the first screen of a stack is its initial screen. */
export const areas = {
  pulse: pulseArea,
  moments: momentsArea,
  split: splitArea,
  chat: chatArea,
  profile: profileArea,
  auth: authArea,
  account: accountArea,
  billing: billingArea,
  media: mediaArea,
  moderation: moderationArea,
  notifications: notificationsArea,
  sparks: sparksArea,
  verification: verificationArea,
};
