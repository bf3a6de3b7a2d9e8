import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { formatClock, formatDate } from '../../helpers/format';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from './Button';
import type { Labels } from './Labelled';
import { Select } from './Select';
import { Sheet } from './Sheet';

interface Props extends Labels {
  /** Which part of the instant is picked. The other part is kept. */
  mode: 'date' | 'time';
  value: Date | null;
  onChange: (value: Date) => void;
}

/** The system's own picker, for days up to today: a dialog on Android, and in a sheet on iOS. */
export function DateSelect({ mode, value, onChange, ...labels }: Props): ReactElement {
  const { colors, scheme } = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);
  const formatValue = mode === 'date' ? formatDate : formatClock;
  const maximumDate = mode === 'date' ? new Date() : undefined;

  function open(): void {
    const start = value ?? new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        maximumDate,
        value: start,
        onValueChange: (_, picked) => onChange(picked),
      });
    } else {
      setDraft(start);
    }
  }

  function finish(picked: Date): void {
    setDraft(null);
    onChange(picked);
  }

  return (
    <>
      <Select
        {...labels}
        text={value ? formatValue(value) : undefined}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={open}
      />
      {draft && (
        <Sheet title={labels.label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            maximumDate={maximumDate}
            onValueChange={(_, picked) => setDraft(picked)}
            themeVariant={scheme}
            accentColor={colors.accent}
            style={styles.picker}
          />
          <Button variant="filled" label={`Use this ${mode}`} onPress={() => finish(draft)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
