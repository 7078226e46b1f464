import { accountFunctions } from './account/functions';
import { authFunctions } from './auth/functions';
import { billingFunctions } from './billing/functions';
import { chatFunctions } from './chat/functions';
import { mediaFunctions } from './media/functions';
import { moderationFunctions } from './moderation/functions';
import { momentsFunctions } from './moments/functions';
import { notificationsFunctions } from './notifications/functions';
import { profileFunctions } from './profile/functions';
import { pulseFunctions } from './pulse/functions';
import { sparksFunctions } from './sparks/functions';
import { splitFunctions } from './split/functions';
import { verificationFunctions } from './verification/functions';
import { webFunctions } from './web/functions';
import { coreFunctions } from './core/functions';
import type { FunctionDefinition } from './core/functionDefinition';

export const functionDefinitions: FunctionDefinition[] = [
  ...coreFunctions,
  ...accountFunctions,
  ...authFunctions,
  ...billingFunctions,
  ...chatFunctions,
  ...mediaFunctions,
  ...moderationFunctions,
  ...momentsFunctions,
  ...notificationsFunctions,
  ...profileFunctions,
  ...pulseFunctions,
  ...sparksFunctions,
  ...splitFunctions,
  ...verificationFunctions,
  ...webFunctions,
];
