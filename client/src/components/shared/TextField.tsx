import { countStoredCharacters } from '@nearlight/common';
import { useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useColors } from '../../hooks/shared/useColors';
import { useInputColors } from '../../hooks/shared/useInputColors';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text, TEXT_STYLES } from './Text';

// Android opens no keyboard for a field that is focused before its window is, as in a sheet that is still opening.
const IS_AUTO_FOCUS_DELAYED = Platform.OS === 'android';
const AUTO_FOCUS_DELAY_MS = 300;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string | null;
  /** Shows a counter. Longer text is never cut, so that a paste loses nothing. */
  characterLimit?: number;
  textVariant?: 'body' | 'quote' | 'heading';
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  value,
  isLabelHidden = false,
  icon,
  hint,
  error,
  characterLimit,
  textVariant = 'body',
  multiline = false,
  className = '',
  autoFocus = false,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const inputColors = useInputColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize, lineHeight } = TEXT_STYLES[textVariant];
  const characterCount = characterLimit === undefined ? 0 : countStoredCharacters(value, multiline);
  const isOverLimit = characterLimit !== undefined && characterCount > characterLimit;
  const validBorderClassName = isFocused ? 'border-primary' : 'border-border';

  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  useEffect(() => {
    if (!autoFocus || !IS_AUTO_FOCUS_DELAYED) return;
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <View className={`gap-2 ${className}`}>
      {!isLabelHidden && (
        <Text aria-hidden variant="caption" weight="bold" color="textMuted">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2.5 rounded-input border-[1.5px] bg-surface px-4 ${error || isOverLimit ? 'border-danger' : validBorderClassName}`}
      >
        {icon !== undefined && <Icon name={icon} color={isFocused ? 'primary' : 'textMuted'} />}
        <TextInput
          ref={inputRef}
          autoFocus={autoFocus && !IS_AUTO_FOCUS_DELAYED}
          aria-label={label}
          value={value}
          multiline={multiline}
          maxFontSizeMultiplier={2}
          {...inputColors}
          textAlignVertical={multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 px-0 py-3 web:outline-none web:placeholder:text-textMuted ${multiline ? 'max-h-56 min-h-32' : 'min-h-[49px]'}`}
          // On iOS a line height shifts the text of a single-line input off its baseline.
          style={{
            color: colors.text,
            fontFamily,
            fontSize: Math.max(fontSize, 16),
            lineHeight: multiline ? lineHeight : undefined,
          }}
          {...inputProps}
        />
      </View>
      {(Boolean(error) || hint !== undefined || characterLimit !== undefined) && (
        <View className="flex-row gap-3">
          {error ? (
            <FieldError message={error} className="flex-1" />
          ) : (
            <Text variant="caption" color="textMuted" className="flex-1">
              {hint}
            </Text>
          )}
          {characterLimit !== undefined && (
            <Text variant="caption" color={isOverLimit ? 'danger' : 'textMuted'}>
              {characterCount}/{characterLimit}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
