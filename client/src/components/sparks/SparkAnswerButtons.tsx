import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWaitingSpark } from '../../hooks/sparks/useSparks';
import { answerSpark, type SparkAnswer } from '../../services/sparks/answerSpark';
import { Button } from '../shared';

interface SparkAnswerButtonsProps {
  sparkId: string | null;
  size?: 'small' | 'large';
}

/** Accept and Decline for a received Spark. Renders nothing once the Spark is no longer waiting. */
export function SparkAnswerButtons({ sparkId, size = 'small' }: SparkAnswerButtonsProps) {
  const { t } = useTranslation();
  const spark = useWaitingSpark(sparkId);
  const [activeAnswer, setActiveAnswer] = useState<SparkAnswer | null>(null);
  if (spark === undefined) return null;

  const renderButton = (answer: SparkAnswer) => (
    <Button
      label={t(`sparks.action.${answer}`)}
      size={size}
      variant={answer === 'accept' ? 'primary' : 'secondary'}
      isLoading={activeAnswer === answer}
      isDisabled={activeAnswer !== null && activeAnswer !== answer}
      className={size === 'large' ? 'grow' : ''}
      onPress={() => {
        setActiveAnswer(answer);
        void answerSpark(spark, answer).then(() => setActiveAnswer(null));
      }}
    />
  );

  return (
    <View className="flex-row flex-wrap gap-2">
      {renderButton('accept')}
      {renderButton('decline')}
    </View>
  );
}
