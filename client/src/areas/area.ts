import type { ReactElement } from 'react';
import type { Unsubscribe } from '../core/subscriptions';
import type { StackName } from '../root/stackName';

/** What one area of the product adds to the app. */
export interface Area {
  /** Stack.Screen elements, by the stack that shows them. `always` screens are part of every stack. */
  screens?: Partial<Record<StackName | 'always', ReactElement>>;
  /** A Tab.Screen element. */
  tab?: ReactElement;
  /** Drawn above every screen of an active account: sheets, banners and effects. */
  overlay?: ReactElement;
  /** Runs while an active account is open. Its stores have been loaded. */
  startListeners?: (userId: string) => Unsubscribe;
}
