import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ComponentProps, type ReactElement } from 'react';

/**
 * A value from outside a sheet reaches it one render late, through a portal. Meanwhile React Native
 * would put the old text back and move the cursor, so this input holds what has been typed.
 */
export function SheetTextInput({
  value,
  onChangeText,
  ...props
}: ComponentProps<typeof BottomSheetTextInput>): ReactElement {
  const [text, setText] = useState(value);
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    setText(value);
  }

  function type(typed: string): void {
    setText(typed);
    onChangeText?.(typed);
  }

  return <BottomSheetTextInput {...props} value={text} onChangeText={type} />;
}
