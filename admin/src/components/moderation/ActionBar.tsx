import type { QueueGroup } from '@nearlight/common';
import { ACTIONS, TARGET_TYPES } from '../../constants/labels';
import { useShortcuts } from '../../hooks/useShortcuts';
import { callApi } from '../../services/callApi';
import { Button } from '../shared/Button';
import { useOpenAction } from './ActionProvider';

function hasReportedMessages({ target, reports }: QueueGroup): boolean {
  return (
    target.targetType === 'user' &&
    reports.some(({ evidence }) => evidence?.entries.some(({ isByAuthor }) => isByAuthor))
  );
}

export function ActionBar({ group, userName }: { group: QueueGroup; userName: string }) {
  const openAction = useOpenAction();
  const { targetType, targetId, authorId } = group.target;
  const { noun } = TARGET_TYPES[targetType];
  const review = { targetType, targetId, reviewedUntil: group.updatedAt };
  const isRewrite = group.flag?.isRewrite === true;
  const dismissAction = isRewrite ? 'approve' : 'dismiss';

  const openDismiss = () =>
    openAction({
      action: dismissAction,
      subject: isRewrite ? 'this rewrite' : 'this item',
      submit: (reason, requestId) => callApi('dismissReview', { review, reason }, requestId),
    });
  const openHide = () =>
    openAction({
      action: 'hide',
      subject: hasReportedMessages(group) ? 'what was reported' : `this ${isRewrite ? 'rewrite' : noun}`,
      consequence: isRewrite ? 'The rewrite is rejected, and the member can write another.' : undefined,
      note: targetType === 'user' ? 'A hidden profile’s chats pause until you approve a rewrite.' : undefined,
      hasScopeChoice: hasReportedMessages(group),
      submit: (reason, requestId, scope) => callApi('hideContent', { review, scope, reason }, requestId),
    });
  const openSuspend = () =>
    openAction({
      action: 'suspend',
      subject: userName,
      note: targetType === 'user' ? undefined : `This ${noun} is hidden too.`,
      submit: (reason, requestId) => callApi('suspendUser', { userId: authorId, review, reason }, requestId),
    });
  useShortcuts({ d: openDismiss, h: openHide, s: openSuspend });

  const { icon: dismissIcon, verb: dismissLabel } = ACTIONS[dismissAction];
  return (
    <div className="border-t border-border bg-surface">
      <div
        role="group"
        aria-label="Decision"
        className="mx-auto grid max-w-4xl grid-cols-3 gap-2 p-3 max-sm:[&_svg]:hidden lg:gap-3 lg:px-8 lg:py-4"
      >
        <Button variant="outline" icon={dismissIcon} label={dismissLabel} shortcut="D" onClick={openDismiss} />
        <Button variant="secondary" icon={ACTIONS.hide.icon} label="Hide" shortcut="H" onClick={openHide} />
        <Button variant="dangerSoft" icon={ACTIONS.suspend.icon} label="Suspend" shortcut="S" onClick={openSuspend} />
      </div>
    </div>
  );
}
