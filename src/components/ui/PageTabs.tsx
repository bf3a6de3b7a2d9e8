import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import type { Option } from './option';
import { Segments } from './Segments';
import { pageStyles } from './usePageScroll';

interface Props<Tab> {
  tabs: Option<Tab>[];
  tab: Tab;
  onChange: (tab: Tab) => void;
}

/** Stays under the title while the tab's content scrolls. */
export function PageTabs<Tab>({ tabs, tab, onChange }: Props<Tab>): ReactElement {
  return (
    <View style={[pageStyles.column, styles.bar]}>
      <Segments role="tab" label="Pages" options={tabs} value={tab} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: space.xs },
});
