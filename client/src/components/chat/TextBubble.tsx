import { SHADOWS } from '@nearlight/common';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useConversationScope } from '../../hooks/chat/useConversationScope';
import { splitLinks, type WebLink } from '../../services/chat/links';
import { QuoteLabel, Text } from '../shared';
import { createAccessibilityActions, getBubbleClassName, useBubbleMenu, type BubbleOwner } from './Bubble';
import { Quote, type QuoteSource } from './Quote';

interface TextBubbleProps extends BubbleOwner {
  body: string;
  quote: QuoteSource | null;
  isMomentReply?: boolean;
}

export function TextBubble({ body, quote, isMomentReply = false, isOwn, actions }: TextBubbleProps) {
  const { t } = useTranslation();
  const { otherUserName: name, showOverlay } = useConversationScope();
  const { anchorRef, openMenu } = useBubbleMenu({ isOwn, actions });
  const segments = useMemo(() => splitLinks(body), [body]);
  const confirmLink = (link: WebLink) => showOverlay({ type: 'link', link });
  // A screen reader treats the bubble as one element, so it reaches a link through an action.
  const linkActions = segments.flatMap(({ link }) =>
    link === null ? [] : { label: t('chat.link.action', { host: link.host }), onPress: () => confirmLink(link) },
  );

  return (
    <Pressable
      ref={anchorRef}
      accessibilityHint={isOwn ? t('chat.message.fromYou') : t('chat.message.from', { name })}
      {...createAccessibilityActions([...actions, ...linkActions])}
      onLongPress={openMenu}
      className={`min-h-11 justify-center gap-1 px-4 py-2.5 active:opacity-80 ${getBubbleClassName(isOwn)} ${isOwn ? 'bg-primary' : 'bg-surface'}`}
      style={isOwn ? undefined : { boxShadow: SHADOWS.card }}
    >
      {isMomentReply && (
        <QuoteLabel
          icon="arrow-undo"
          label={isOwn ? t('chat.opening.ownReply') : t('chat.opening.reply', { name })}
          color={isOwn ? 'onPrimary' : 'onSecondaryContainer'}
        />
      )}
      {quote !== null && <Quote {...quote} isOnPrimary={isOwn} onLongPress={openMenu} className="-mx-1.5 mb-0.5" />}
      <Text color={isOwn ? 'onPrimary' : 'text'}>
        {segments.map(({ text, link }, index) =>
          link === null ? (
            text
          ) : (
            <Text
              key={index}
              role="link"
              color={isOwn ? 'onPrimary' : 'onPrimaryContainer'}
              onPress={() => confirmLink(link)}
              onLongPress={openMenu}
              className="underline"
            >
              {text}
            </Text>
          ),
        )}
      </Text>
    </Pressable>
  );
}
