import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { searchCircuits } from '../../circuits/search';
import { pageStyles, SearchInput } from '../../components/ui';
import { useAllCircuits, usePreparedSearch } from '../../hooks/circuits/useCircuits';
import { space } from '../../theme/tokens';
import { CircuitList } from './CircuitList';
import { CountryList } from './CountryList';

/** A search box, above its matches or, while it is empty, the list to browse. */
export function CircuitFinder(): ReactElement {
  const [typed, setTyped] = useState('');
  // Drawing the matches' outlines must not hold up the next letter.
  const query = useDeferredValue(typed.trim());
  usePreparedSearch();

  return (
    <>
      <View style={[pageStyles.column, styles.search]}>
        <SearchInput label="Search circuits" value={typed} onChange={setTyped} />
      </View>
      <Matches query={query} />
    </>
  );
}

const Matches = memo(function Matches({ query }: { query: string }): ReactElement {
  const circuits = useAllCircuits();
  if (query === '') return <CountryList />;
  return (
    <CircuitList
      // Another search starts again from the top.
      key={query}
      items={searchCircuits(circuits, query).map((circuit) => ({ circuit }))}
      emptyMessage="Try part of its name, its region or its country."
    />
  );
});

const styles = StyleSheet.create({
  search: { paddingTop: 0, paddingBottom: space.xs },
});
