import { useState, type ReactElement } from 'react';
import { Button, ChoiceSheet } from '../../components/ui';
import type { Period } from '../../services/sessions/period';
import { DayRangeSheet } from './DayRangeSheet';
import { FilterChip } from './FilterChip';
import { periodName, QUICK_PERIODS } from './filterWording';

interface Props {
  period: Period | undefined;
  onChange: (period: Period | undefined) => void;
}

export function DateFilter({ period, onChange }: Props): ReactElement {
  const [sheet, setSheet] = useState<'quick' | 'range' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <>
      <FilterChip
        subject="Date"
        choice={period && periodName(period)}
        onPress={() => setSheet('quick')}
      />
      {sheet === 'quick' && (
        <ChoiceSheet
          title="Date"
          options={[{ value: undefined, label: 'All dates' }, ...QUICK_PERIODS]}
          value={period}
          onChoose={onChange}
          onClose={close}
          footer={
            <Button
              icon="calendar-outline"
              label="Pick a day or range"
              onPress={() => setSheet('range')}
            />
          }
        />
      )}
      {sheet === 'range' && (
        <DayRangeSheet
          initial={typeof period === 'object' ? period : undefined}
          onChoose={onChange}
          onClose={close}
        />
      )}
    </>
  );
}
