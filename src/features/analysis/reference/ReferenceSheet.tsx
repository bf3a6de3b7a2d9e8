import { useState, type ReactElement } from 'react';
import type { Session } from '../../../../domain/records/session';
import { Button, ChoiceSheet } from '../../../components/ui';
import { formatDayAndClock } from '../../../helpers/format';
import {
  useLapOffers,
  useReferenceOffers,
  useSessionOffers,
} from '../../../hooks/analysis/useSelection';
import type { ReferenceChoice, Selection } from '../../../services/analysis/selection';
import { isSameChoice, lapOption, offerOption, sessionOption } from './referenceWording';

interface Props {
  selection: Selection;
  onChoose: (choice: ReferenceChoice) => void;
  onClose: () => void;
}

/** The likely references, and a way to any lap of the team's on this layout. */
export function ReferenceSheet({ selection, onChoose, onClose }: Props): ReactElement {
  const [{ session }] = selection.laps;
  const options = useReferenceOffers(selection).map((offer) => offerOption(offer, session));
  const [isBrowsing, setIsBrowsing] = useState(false);
  const [opened, setOpened] = useState<Session | null>(null);

  function finish(choice: ReferenceChoice): void {
    onClose();
    onChoose(choice);
  }

  if (opened)
    return <LapsSheet session={opened} onChoose={finish} onClose={() => setOpened(null)} />;
  if (isBrowsing)
    return (
      <SessionsSheet session={session} onChoose={setOpened} onClose={() => setIsBrowsing(false)} />
    );
  return (
    <ChoiceSheet
      title="Compare with"
      options={options}
      value={options.find(({ value }) => isSameChoice(value, selection.choice))?.value}
      onChoose={onChoose}
      onClose={onClose}
      footer={
        selection.layout && (
          <Button
            icon="albums-outline"
            label="Choose another lap"
            onPress={() => setIsBrowsing(true)}
          />
        )
      }
    />
  );
}

interface StepProps<Value> {
  session: Session;
  onChoose: (value: Value) => void;
  onClose: () => void;
}

function SessionsSheet({ session, ...sheet }: StepProps<Session>): ReactElement {
  const options = useSessionOffers(session).map(sessionOption);
  return (
    <ChoiceSheet title="Sessions on this layout" options={options} value={undefined} {...sheet} />
  );
}

function LapsSheet({ session, ...sheet }: StepProps<ReferenceChoice>): ReactElement {
  const options = useLapOffers(session).map((lap) => lapOption(lap, session));
  return (
    <ChoiceSheet
      title={formatDayAndClock(session.startedAt)}
      options={options}
      value={undefined}
      {...sheet}
    />
  );
}
