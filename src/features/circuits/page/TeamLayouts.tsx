import { useState, type ReactElement } from 'react';
import { ChoiceSheet, Notice, Select, Text } from '../../../components/ui';
import type { CircuitDetail } from '../../../services/circuits/circuitDetail';
import { lastDrivenLayoutId, layoutChoices } from './layoutChoices';
import { LayoutView } from './LayoutView';
import { TeamResults } from './TeamResults';

interface Props {
  detail: CircuitDetail;
  firstLayoutId?: string | null;
}

/** One of the team's layouts at a time, since laps compare only within one. */
export function TeamLayouts({ detail, firstLayoutId }: Props): ReactElement {
  const [chosenId, setChosenId] = useState(firstLayoutId);
  const [picking, setPicking] = useState(false);
  const choices = layoutChoices(detail);
  const shownId = choices.some(({ value }) => value === chosenId)
    ? chosenId
    : lastDrivenLayoutId(detail);
  const shown = detail.layouts.find(({ layout }) => layout.id === shownId);

  return (
    <>
      {choices.length === 1 && Boolean(shown?.layout.name) && (
        <Text variant="heading" role="heading">
          {shown?.name}
        </Text>
      )}
      {choices.length > 1 && (
        <Select
          label="Layout"
          text={choices.find(({ value }) => value === shownId)?.label}
          onPress={() => setPicking(true)}
        />
      )}
      {shown ? (
        <LayoutView key={shownId} detail={detail} shown={shown} />
      ) : (
        <>
          <Notice message="These sessions have no lap with GPS to show which layout was driven." />
          <TeamResults {...detail.withoutLayout} />
        </>
      )}
      {picking && (
        <ChoiceSheet
          title="Layout"
          options={choices}
          value={shownId}
          onChoose={setChosenId}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
