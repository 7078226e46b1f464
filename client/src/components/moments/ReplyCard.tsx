import type { MomentPreview, ReceivedReply } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openMomentProfile } from '../../services/moments/openMomentProfile';
import { SafetyButton } from '../moderation/SafetyButton';
import { Button, Card, ExpandableText } from '../shared';
import { SparkButton } from '../sparks/SparkButton';
import { Byline } from './Byline';

export function ReplyCard({ reply, moment }: { reply: ReceivedReply; moment: MomentPreview }) {
  const { t } = useTranslation();
  const { sender, band } = reply;
  const openProfile = () => openMomentProfile(sender, band, moment);

  return (
    <Card className="gap-2">
      <Byline
        user={sender}
        band={band}
        createdAt={reply.createdAt}
        onPress={openProfile}
        action={
          <SafetyButton
            name={sender.displayName}
            target={{ userId: sender.userId, content: { type: 'momentReply', id: reply.id } }}
          />
        }
      />
      <ExpandableText text={reply.text} weight="serif" variant="strong" />
      <View className="mt-1 flex-row flex-wrap items-center gap-2">
        <SparkButton target={{ userId: sender.userId, source: 'notification', band, momentId: moment.id }} />
        <Button size="small" variant="secondary" label={t('moments.own.viewProfile')} onPress={openProfile} />
      </View>
    </Card>
  );
}
