import { fireEvent, screen } from '@testing-library/react-native';
import { launch, press } from '../../test/app';
import { teamWithLogger } from '../import/importScene';

it('shows an imported file as already imported, and doesn’t let it be selected', async () => {
  const { phone } = await teamWithLogger({ wasUsed: true });
  await launch(phone);
  await press('Import');
  await press('a_0042.xrz', 'checkbox');
  await press('Import 1 run');
  await screen.findByText('Ready');
  await press('Back');

  await press('Import');
  const imported = await screen.findByRole('checkbox', { name: 'a_0041.xrz' });
  fireEvent.press(imported);

  expect(imported).toHaveTextContent(/Already imported/);
  expect(imported).toBeDisabled();
  expect(imported).not.toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'a_0042.xrz' })).toHaveTextContent(/New/);
});
