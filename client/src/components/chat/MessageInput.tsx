import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useColors } from '../../hooks/shared/useColors';
import { useInputColors } from '../../hooks/shared/useInputColors';
import { Text, TEXT_STYLES } from '../shared';

const INPUT_STYLE = { ...TEXT_STYLES.body, fontSize: 16 };
const PADDING_CLASS_NAME = 'px-4 py-[11px]';

interface MessageInputProps {
  value: string;
  onChangeText: (text: string) => void;
  ref: Ref<TextInput>;
}

export function MessageInput({ value, onChangeText, ref }: MessageInputProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const inputColors = useInputColors();

  // The hidden copy of the text sets the height, so the field also resizes for a restored or cleared draft.
  return (
    <View className="max-h-36 min-h-11 flex-1 overflow-hidden rounded-[22px] bg-surfaceMuted">
      <Text aria-hidden className={`opacity-0 ${PADDING_CLASS_NAME}`} style={INPUT_STYLE}>
        {`${value}\u200b`}
      </Text>
      <TextInput
        ref={ref}
        multiline
        aria-label={t('chat.composer.placeholder')}
        placeholder={t('chat.composer.placeholder')}
        {...inputColors}
        maxFontSizeMultiplier={2}
        textAlignVertical="top"
        value={value}
        onChangeText={onChangeText}
        className={`absolute inset-0 placeholder:text-textMuted web:outline-none ${PADDING_CLASS_NAME}`}
        style={{ ...INPUT_STYLE, color: colors.text }}
      />
    </View>
  );
}
