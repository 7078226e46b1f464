import type { MomentPreview } from '@nearlight/common';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile, useUser } from '../../hooks/account/useSession';
import { Card, IconButton, Banner, ExpandableText } from '../shared';
import { Byline } from './Byline';
import { RepliesSummary } from './RepliesSummary';
import { TimeLeftLabel } from './TimeLeftLabel';

interface OwnMomentCardProps {
  moment: MomentPreview & { isHidden?: boolean };
  onDelete: (momentId: string) => void;
  /** False where the replies are listed below the card. */
  hasRepliesSummary?: boolean;
}

export const OwnMomentCard = memo(function OwnMomentCard({
  moment,
  onDelete,
  hasRepliesSummary = true,
}: OwnMomentCardProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { verified } = useUser();

  return (
    <Card className="gap-2">
      <Byline
        user={{ ...profile, verified }}
        name={t('moments.you')}
        band={null}
        createdAt={moment.createdAt}
        action={
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t('moments.own.delete')}
            onPress={() => onDelete(moment.id)}
          />
        }
      />
      <ExpandableText text={moment.text} variant="quote" lineCount={8} />
      {moment.isHidden && (
        <Banner
          variant="error"
          icon="eye-off-outline"
          title={t('moments.own.hiddenTitle')}
          message={t('moments.own.hiddenMessage')}
        />
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <TimeLeftLabel expiresAt={moment.expiresAt} />
        {hasRepliesSummary && !moment.isHidden && <RepliesSummary momentId={moment.id} />}
      </View>
    </Card>
  );
});
