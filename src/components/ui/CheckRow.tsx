import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

type CheckRole = 'checkbox' | 'radio';

const MARKS: Record<CheckRole, { on: IconName; off: IconName }> = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
};

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'trailing'> {
  role: CheckRole;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function CheckRow({ role, checked, disabled, onPress, ...row }: Props): ReactElement {
  const { on, off } = MARKS[role];
  return (
    <Touchable role={role} aria-checked={checked} disabled={disabled} onPress={() => onPress()}>
      <Row
        {...row}
        leading={<Icon name={checked ? on : off} color={checked ? 'accent' : 'soft'} size={24} />}
      />
    </Touchable>
  );
}
