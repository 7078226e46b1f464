import { selectSparkPayment } from '@nearlight/common';
import { useTranslation } from 'react-i18next';
import { useSparkBalance } from '../../hooks/sparks/useSparks';
import { Card, SwitchRow } from '../shared';

interface SparkSwitchProps {
  recipientName: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Offers to send a Spark with a Moment reply. */
export function SparkSwitch({ recipientName, isOn, onChange }: SparkSwitchProps) {
  const { t } = useTranslation();
  const balance = useSparkBalance();
  const isBalanceEmpty = balance !== null && selectSparkPayment(balance, false) === null;

  return (
    <Card hasPadding={false} variant={isOn ? 'selected' : 'raised'}>
      <SwitchRow
        icon={isBalanceEmpty ? 'lock-closed' : 'flash'}
        tone={isBalanceEmpty ? 'premium' : 'primary'}
        title={t('sparks.reply.withSpark')}
        subtitle={isBalanceEmpty ? t('sparks.reply.noneLeft') : t('sparks.reply.explanation', { name: recipientName })}
        value={isOn}
        onValueChange={onChange}
      />
    </Card>
  );
}
