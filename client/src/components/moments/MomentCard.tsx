import type { FeedMoment } from '@nearlight/common';
import { memo } from 'react';
import { View } from 'react-native';
import { openMomentProfile } from '../../services/moments/openMomentProfile';
import { SafetyButton } from '../moderation/SafetyButton';
import { Card } from '../shared';
import { Byline } from './Byline';
import { MomentText, ReplyButton } from './MomentBody';
import { TimeLeftLabel } from './TimeLeftLabel';

export const MomentCard = memo(function MomentCard({ moment }: { moment: FeedMoment }) {
  const { author, band } = moment;
  const name = author.displayName;
  const openProfile = () => openMomentProfile(author, band, moment);

  return (
    <Card className="gap-2">
      <Byline
        user={author}
        band={band}
        createdAt={moment.createdAt}
        onPress={openProfile}
        action={
          <SafetyButton name={name} target={{ userId: author.userId, content: { type: 'moment', id: moment.id } }} />
        }
      />
      <MomentText moment={moment} />
      <View className="min-h-10 flex-row items-center justify-between gap-1.5">
        <TimeLeftLabel expiresAt={moment.expiresAt} />
        <ReplyButton moment={moment} />
      </View>
    </Card>
  );
});
