import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/tokens';
import { CheckRow } from './CheckRow';
import { InsideSheet } from './Input';
import type { Option } from './option';
import { SheetFrame } from './SheetFrame';
import { SheetTitle } from './SheetTitle';

const MOST_OPTIONS_TO_FIT = 8;

interface Props<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChoose: (value: Value) => void;
  /** Also called after a choice. */
  onClose: () => void;
  /** A field above the options that narrows them. */
  search?: ReactNode;
  /** Below the options, such as a button that adds one. */
  footer?: ReactNode;
}

export function ChoiceSheet<Value>({
  title,
  options,
  value,
  onChoose,
  onClose,
  search,
  footer,
}: Props<Value>): ReactElement {
  const insets = useSafeAreaInsets();

  function choose(option: Option<Value>): void {
    onClose();
    onChoose(option.value);
  }

  return (
    <SheetFrame onClose={onClose} tall={Boolean(search) || options.length > MOST_OPTIONS_TO_FIT}>
      <BottomSheetFlatList
        role="dialog"
        aria-label={title}
        data={options}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + space.gutter }}
        ListHeaderComponent={
          <View style={styles.margin}>
            <SheetTitle title={title} onClose={onClose} />
            <InsideSheet value>{search}</InsideSheet>
          </View>
        }
        ListFooterComponent={<View style={styles.margin}>{footer}</View>}
        renderItem={({ item }: { item: Option<Value> }) => (
          <CheckRow
            role="radio"
            title={item.label}
            subtitle={item.detail}
            checked={item.value === value}
            onPress={() => choose(item)}
          />
        )}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  margin: { gap: space.sm, paddingHorizontal: space.gutter },
});
