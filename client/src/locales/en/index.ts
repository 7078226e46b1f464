import type { ErrorReason } from '@nearlight/common';
import { account } from './account';
import { auth } from './auth';
import { billing } from './billing';
import { chat } from './chat';
import { core } from './core';
import { media } from './media';
import { moderation } from './moderation';
import { moments } from './moments';
import { notifications } from './notifications';
import { profile } from './profile';
import { profileDetail } from './profileDetail';
import { pulse } from './pulse';
import { shared } from './shared';
import { sparks } from './sparks';
import { split } from './split';
import { verification } from './verification';

export const en = {
  account,
  auth,
  billing,
  chat,
  core,
  media,
  moderation,
  moments,
  notifications,
  profile,
  profileDetail,
  pulse,
  shared,
  sparks,
  split,
  verification,
  errors: {
    ...account.errors,
    ...auth.errors,
    ...billing.errors,
    ...chat.errors,
    ...core.errors,
    ...media.errors,
    ...moderation.errors,
    ...moments.errors,
    ...profile.errors,
    ...pulse.errors,
    ...sparks.errors,
    ...split.errors,
    ...verification.errors,
  } satisfies Record<ErrorReason, string>,
};
