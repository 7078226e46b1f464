import type { DateTimeFieldProps, DateTimePicker } from '@nearlight/client/src/services/chat/DateTimePicker';
import { MINUTE_MS } from '@nearlight/common';
import { View } from 'react-native';

/** Returns the local date and time as the two inputs hold them: "2027-01-10" and "19:30". */
function formatInputValues(value: Date) {
  const localIsoText = new Date(value.getTime() - value.getTimezoneOffset() * MINUTE_MS).toISOString();
  return { date: localIsoText.slice(0, 10), time: localIsoText.slice(11, 16) };
}

/** A transparent input over the formatted value opens the browser's own picker. */
function Field({ mode, label, value, onChange, children }: DateTimeFieldProps) {
  const inputValues = formatInputValues(value);

  function handleChange(inputValue: string) {
    if (inputValue === '') return;
    const { date, time } = inputValues;
    onChange(new Date(mode === 'date' ? `${inputValue}T${time}` : `${date}T${inputValue}`));
  }

  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={inputValues[mode]}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => handleChange(target.value)}
        style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', opacity: 0, cursor: 'pointer' }}
      />
    </View>
  );
}

/** The phone's date and time picker has no browser version. */
export const browserDateTimePicker: DateTimePicker = { Field };
