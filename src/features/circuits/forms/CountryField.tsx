import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { countryName, searchCountries } from '../../../circuits/countries';
import type { FieldProps } from '../../../components/form';
import { ChoiceSheet, SearchInput, Select, Text } from '../../../components/ui';

export function CountryField<Values extends FieldValues>({
  form,
  name,
  label,
}: FieldProps<Values>): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name });
  /** Null while the picker is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const countries = query === null ? [] : searchCountries(query);

  return (
    <>
      <Select
        label={label}
        text={value ? countryName(value) : undefined}
        onPress={() => setQuery('')}
      />
      {query !== null && (
        <ChoiceSheet<string>
          title={label}
          options={countries.map((country) => ({ value: country.code, label: country.name }))}
          value={value}
          onChoose={onChange}
          onClose={() => setQuery(null)}
          search={<SearchInput label="Search countries" value={query} onChange={setQuery} />}
          footer={countries.length === 0 && <Text color="soft">No country has that name.</Text>}
        />
      )}
    </>
  );
}
