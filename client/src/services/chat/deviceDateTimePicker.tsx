import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { Platform, Pressable } from 'react-native';
import type { DateTimeFieldProps, DateTimePicker } from './DateTimePicker';

function createPickerProps({ mode, value, minimumDate, maximumDate, onChange }: DateTimeFieldProps) {
  const dateRange = mode === 'date' ? { minimumDate, maximumDate } : {};
  return { ...dateRange, mode, value, onValueChange: (_event: unknown, date: Date) => onChange(date) };
}

function IosField(props: DateTimeFieldProps) {
  const { label, accentColor } = props;
  return (
    <NativePicker
      {...createPickerProps(props)}
      display="compact"
      accessibilityLabel={label}
      accentColor={accentColor}
    />
  );
}

function AndroidField(props: DateTimeFieldProps) {
  function openDialog() {
    const is24Hour = getCalendars()[0].uses24hourClock ?? undefined;
    DateTimePickerAndroid.open({ ...createPickerProps(props), is24Hour });
  }

  return (
    <Pressable role="button" accessibilityHint={props.label} onPress={openDialog}>
      {props.children}
    </Pressable>
  );
}

export const deviceDateTimePicker: DateTimePicker = { Field: Platform.OS === 'ios' ? IosField : AndroidField };
