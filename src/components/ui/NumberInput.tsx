import { useState, type ReactElement } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { parseTypedNumber } from '../../helpers/parseTypedNumber';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export type Keypad = 'whole' | 'decimal' | 'signed';

const KEYBOARD_TYPES: Record<Keypad, KeyboardTypeOptions> = {
  whole: 'number-pad',
  decimal: 'decimal-pad',
  // None of iOS's number pads has a minus sign.
  signed: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
};

interface Props extends Pick<InputProps, 'invalid' | 'inputRef'> {
  label: string;
  /** Null while the field is empty, and NaN while it holds something that is no number. */
  value: number | null;
  onChange: (value: number | null) => void;
  keypad: Keypad;
  unit?: string;
}

export function NumberInput({
  label,
  value,
  onChange,
  keypad,
  unit,
  ...input
}: Props): ReactElement {
  const [typed, setTyped] = useState('');
  // What was typed stays as it is ("0," or "0,80") until the value is changed from outside.
  const text = Object.is(parseTypedNumber(typed), value) ? typed : String(value ?? '');

  function type(newText: string): void {
    setTyped(newText);
    onChange(parseTypedNumber(newText));
  }

  return (
    <Input
      {...input}
      aria-label={label}
      value={text}
      onChangeText={type}
      keyboardType={KEYBOARD_TYPES[keypad]}
      trailing={unit !== undefined && <Text color="soft">{unit}</Text>}
    />
  );
}
