import type { ReactElement } from 'react';
import type { Preferences, PressureUnit, SpeedUnit } from '../../../domain/records/personal';
import { Card, FailureNotice, Labelled, Segments, type Option } from '../../components/ui';
import { SPEED_UNIT_NAMES } from '../../helpers/units';
import { usePreferences, useSetPreferences } from '../../hooks/settings/usePreferences';

const APPEARANCES: Option<Preferences['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const SPEED_UNITS: Option<SpeedUnit>[] = [
  { value: 'kmh', label: SPEED_UNIT_NAMES.kmh },
  { value: 'mph', label: SPEED_UNIT_NAMES.mph },
];

const PRESSURE_UNITS: Option<PressureUnit>[] = [
  { value: 'bar', label: 'bar' },
  { value: 'psi', label: 'psi' },
];

export function PreferenceChoices(): ReactElement {
  const preferences = usePreferences();
  const saving = useSetPreferences();
  return (
    <Card>
      <Labelled label="Appearance">
        <Segments
          label="Appearance"
          options={APPEARANCES}
          value={preferences.theme}
          onChange={(theme) => saving.mutate({ theme })}
        />
      </Labelled>
      <Labelled label="Speed">
        <Segments
          label="Speed"
          options={SPEED_UNITS}
          value={preferences.speedUnit}
          onChange={(speedUnit) => saving.mutate({ speedUnit })}
        />
      </Labelled>
      <Labelled label="Tyre pressure">
        <Segments
          label="Tyre pressure"
          options={PRESSURE_UNITS}
          value={preferences.pressureUnit}
          onChange={(pressureUnit) => saving.mutate({ pressureUnit })}
        />
      </Labelled>
      <FailureNotice error={saving.error} />
    </Card>
  );
}
