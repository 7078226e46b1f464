import { extractDigits } from '@nearlight/common';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { TextField } from '../shared';
import { BIRTH_DATE_PART_LENGTHS, type BirthDateParts } from './birthDateInput';

interface BirthDateFieldsProps {
  parts: BirthDateParts;
  onChangeParts: (parts: BirthDateParts) => void;
}

/** Three fields instead of a date picker, which would start on a date that the user never chose. */
export function BirthDateFields({ parts, onChangeParts }: BirthDateFieldsProps) {
  const { t } = useTranslation();
  const monthRef = useRef<TextInput>(null);
  const yearRef = useRef<TextInput>(null);

  function changePart(part: keyof BirthDateParts, text: string, nextInput?: TextInput | null) {
    const digits = extractDigits(text).slice(0, BIRTH_DATE_PART_LENGTHS[part]);
    onChangeParts({ ...parts, [part]: digits });
    if (digits.length === BIRTH_DATE_PART_LENGTHS[part]) nextInput?.focus();
  }

  function getFieldProps(part: keyof BirthDateParts) {
    return {
      label: t(`account.ageGate.${part}`),
      placeholder: t(`account.ageGate.${part}Placeholder`),
      value: parts[part],
      inputMode: 'numeric',
      autoComplete: 'off',
      selectTextOnFocus: true,
    } as const;
  }

  return (
    <View className="flex-row gap-3">
      <TextField
        {...getFieldProps('day')}
        autoFocus
        className="flex-[3]"
        onChangeText={(text) => changePart('day', text, monthRef.current)}
      />
      <TextField
        {...getFieldProps('month')}
        ref={monthRef}
        className="flex-[3]"
        onChangeText={(text) => changePart('month', text, yearRef.current)}
      />
      <TextField
        {...getFieldProps('year')}
        ref={yearRef}
        className="flex-[4]"
        onChangeText={(text) => changePart('year', text)}
      />
    </View>
  );
}
