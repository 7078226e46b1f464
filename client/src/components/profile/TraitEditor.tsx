import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, FieldError, Sheet, Text } from '../shared';

interface TraitEditorProps {
  title: string;
  /** The current selection. */
  children: ReactNode;
  picker: ReactNode;
  /** States the allowed selection. Shown as an error while isValid is false. */
  requirement: string;
  isValid: boolean;
}

/** A card that shows a selection and opens its picker in a sheet. */
export function TraitEditor({ title, children, picker, requirement, isValid }: TraitEditorProps) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const closePicker = () => setIsPicking(false);

  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="strong" className="flex-1">
          {title}
        </Text>
        <Button
          label={t('profile.edit.change')}
          accessibilityLabel={t('profile.edit.changeTrait', { trait: title })}
          variant="outline"
          size="small"
          onPress={() => setIsPicking(true)}
        />
      </View>
      {children}
      {!isValid && !isPicking && <FieldError message={requirement} />}
      <Sheet
        isVisible={isPicking}
        onClose={closePicker}
        title={title}
        subtitle={requirement}
        footer={<Button label={t('shared.done')} isDisabled={!isValid} onPress={closePicker} />}
      >
        {picker}
      </Sheet>
    </Card>
  );
}
