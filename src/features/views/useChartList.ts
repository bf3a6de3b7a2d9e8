import { useState } from 'react';
import { useController } from 'react-hook-form';
import { reorderItems } from 'react-native-reorderable-list';
import type { Chart } from '../../../domain/records/personal';
import type { ViewForm } from './useViewForm';

interface KeyedChart {
  /** Stays with the chart when it is moved or changed. */
  key: number;
  chart: Chart;
}

interface ListedChart extends KeyedChart {
  onChange: (chart: Chart) => void;
  onMoveUp?: () => void;
  onMoveDown?: () => void;
  onRemove?: () => void;
}

interface ChartList {
  items: ListedChart[];
  error: string | undefined;
  add: (chart: Chart) => void;
  move: (from: number, to: number) => void;
}

/** The charts in a view's form, each with what can be done to it. */
export function useChartList({ control }: ViewForm): ChartList {
  const { field, fieldState } = useController({ control, name: 'charts' });
  const [rows, setRows] = useState(() => field.value.map((chart, key) => ({ key, chart })));

  function keep(changed: KeyedChart[]): void {
    setRows(changed);
    field.onChange(changed.map(({ chart }) => chart));
  }

  const move = (from: number, to: number): void => keep(reorderItems(rows, from, to));
  const add = (chart: Chart): void =>
    keep([...rows, { key: 1 + Math.max(...rows.map(({ key }) => key)), chart }]);

  const items = rows.map((row, index): ListedChart => ({
    ...row,
    onChange: (chart) => keep(rows.map((other) => (other === row ? { ...row, chart } : other))),
    onMoveUp: index > 0 ? () => move(index, index - 1) : undefined,
    onMoveDown: index < rows.length - 1 ? () => move(index, index + 1) : undefined,
    onRemove: rows.length > 1 ? () => keep(rows.filter((other) => other !== row)) : undefined,
  }));

  return { items, error: fieldState.error?.message, add, move };
}
