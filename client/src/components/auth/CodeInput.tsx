import { extractDigits, SIGN_IN_CODE_LENGTH } from '@nearlight/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Text } from '../shared';

interface CodeInputProps {
  code: string;
  onChangeCode: (code: string) => void;
  hasError: boolean;
}

/** One transparent input over a box per digit, so that paste and the system's code autofill work. */
export function CodeInput({ code, onChangeCode, hasError }: CodeInputProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string) {
    const digits = extractDigits(text);
    // A pasted code is appended to the digits in the field, and has to replace them.
    const isPasted = digits.startsWith(code) && digits.length === code.length + SIGN_IN_CODE_LENGTH;
    onChangeCode(isPasted ? digits.slice(code.length) : digits.slice(0, SIGN_IN_CODE_LENGTH));
  }

  function getBorderClassName(index: number) {
    if (isFocused && index === code.length) return 'border-primary';
    return hasError ? 'border-danger' : 'border-border';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-16 flex-1 items-center justify-center rounded-input border-[1.5px] bg-surface ${getBorderClassName(index)}`}
          >
            <Text variant="title" weight="bold">
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        // caretHidden would also remove Paste from the context menu on Android.
        cursorColor="transparent"
        selectionHandleColor="transparent"
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        // iOS delivers no touches to a view whose opacity is below 0.01.
        className="absolute inset-0 text-transparent opacity-[0.02] web:outline-none"
      />
    </View>
  );
}
