import type { DateTimeFieldProps, DateTimePicker } from '@nearlight/client/src/services/chat/DateTimePicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { View } from 'react-native';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A transparent input over the formatted value opens the browser's own picker. */
function Field({ mode, label, value, onChange, children }: DateTimeFieldProps) {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={format(value, INPUT_FORMATS[mode])}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value !== '' && onChange(parse(target.value, INPUT_FORMATS[mode], value))}
        style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', opacity: 0, cursor: 'pointer' }}
      />
    </View>
  );
}

/** The phone's date and time picker has no browser version. */
export const browserDateTimePicker: DateTimePicker = { Field };
