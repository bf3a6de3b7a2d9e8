import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchInput({ label, value, onChange }: Props): ReactElement {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" color="soft" size={20} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="soft"
            label="Clear search"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
