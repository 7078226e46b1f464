import { useTranslation } from 'react-i18next';
import { Button, ListRow, RowGroup, Sheet } from '../shared';

const TOPICS = [
  { id: 'area', icon: 'shield-checkmark-outline' },
  { id: 'range', icon: 'resize-outline' },
  { id: 'direction', icon: 'compass-outline' },
] as const;

/** Explains that distance bands are approximate. */
export function BandSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('pulse.bands.title')}
      subtitle={t('pulse.bands.subtitle')}
      footer={<Button label={t('pulse.bands.confirm')} onPress={onClose} />}
    >
      <RowGroup>
        {TOPICS.map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            tone="info"
            title={t(`pulse.bands.${id}Title`)}
            subtitle={t(`pulse.bands.${id}Message`)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
