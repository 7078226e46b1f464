import type * as z from 'zod';
import { accountEndpoints } from '../account/api';
import { authEndpoints } from '../auth/api';
import { billingEndpoints } from '../billing/api';
import { chatEndpoints } from '../chat/api';
import { mediaEndpoints } from '../media/api';
import { moderationEndpoints } from '../moderation/api';
import { momentsEndpoints } from '../moments/api';
import { notificationsEndpoints } from '../notifications/api';
import { profileEndpoints } from '../profile/api';
import { pulseEndpoints } from '../pulse/api';
import { sparksEndpoints } from '../sparks/api';
import { splitEndpoints } from '../split/api';
import { verificationEndpoints } from '../verification/api';

/** The request and response schema of every callable function, by function name. */
export const endpoints = {
  ...accountEndpoints,
  ...authEndpoints,
  ...billingEndpoints,
  ...chatEndpoints,
  ...mediaEndpoints,
  ...moderationEndpoints,
  ...momentsEndpoints,
  ...notificationsEndpoints,
  ...profileEndpoints,
  ...pulseEndpoints,
  ...sparksEndpoints,
  ...splitEndpoints,
  ...verificationEndpoints,
};

export type EndpointName = keyof typeof endpoints;

/** What a client sends. */
export type ApiRequest<Name extends EndpointName> = z.input<(typeof endpoints)[Name]['request']>;

/** What a handler receives, after validation and normalization. */
export type ParsedRequest<Name extends EndpointName> = z.output<(typeof endpoints)[Name]['request']>;

export type ApiResponse<Name extends EndpointName> = z.output<(typeof endpoints)[Name]['response']>;
