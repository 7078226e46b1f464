import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../shared';

/** A Moment reply, in the shape and on the side that it will have as a chat's first message. */
export function ReplyBubble({ text, isOwn }: { text: string; isOwn: boolean }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      accessibilityHint={t(isOwn ? 'moments.reply.yours' : 'moments.quote.theirReply')}
      className={`rounded-[18px] px-3.5 py-2.5 ${isOwn ? 'ml-3 self-end rounded-br-md bg-primary' : 'mr-3 self-start rounded-bl-md bg-surface'}`}
    >
      <Text color={isOwn ? 'onPrimary' : 'text'} numberOfLines={8}>
        {text}
      </Text>
    </View>
  );
}
