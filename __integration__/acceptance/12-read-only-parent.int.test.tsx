import { screen } from '@testing-library/react-native';
import { openTab, press } from '../../test/app';
import { aFileAsset, aServiceRecord, someEquipment } from '../../test/builders';
import { startGarage } from '../garage/garageScene';

const EDIT_ACTION = /^(Add|Edit|Delete|New|Copy|Log|Done|Retire|Return|Save|Remove)\b/;

const back = () => press('Back');

/** Every page of the Garage: a text that shows it is open, and the way there from the one before. */
const PAGES = [
  ['Engines', async () => undefined],
  ['Gearbox', () => press(/Kart 1/)],
  ['Current setup', () => openTab('Setups')],
  ['No session has run this version.', () => press(/^Version 1/)],
  ['Every 5 sessions', () => back().then(() => openTab('Service'))],
  ['Service record', () => press('5 sessions left')],
  ['invoice.pdf', () => back().then(() => openTab('Files'))],
  ['Open or share', () => press(/invoice.pdf/)],
  [
    'Engine hours',
    () =>
      press('Close')
        .then(back)
        .then(() => press(/X30/)),
  ],
  ['No service logged yet', () => openTab('Service')],
  ['No files yet', () => openTab('Files')],
  ['Laps', () => back().then(() => press(/Set A/))],
];

async function pagesWithEditActionsFor(role) {
  const garage = await startGarage();
  const { id: kartId } = garage.kart;
  const file = aFileAsset({ ownerId: kartId });
  await garage.owner.teams.dataOf(garage.id).files.store(file.storageKey, new Uint8Array(3));
  await garage.add('fileAsset', file);
  await garage.add(
    'serviceRecord',
    aServiceRecord({ vehicleId: kartId, item: 'Chain', dueEverySessions: 5 }),
  );
  await garage.add('equipment', someEquipment());
  await garage.openAs(role);

  const editable = [];
  for (const [landmark, goThere] of PAGES) {
    await goThere();
    await screen.findByText(landmark);
    if (screen.queryAllByRole('button', { name: EDIT_ACTION }).length > 0) editable.push(landmark);
  }
  return editable;
}

it.each(['parent', 'coach', 'driver'])('shows a %s no edit action in the Garage', async (role) => {
  expect(await pagesWithEditActionsFor(role)).toEqual([]);
});

it('shows a mechanic one on each of the same pages', async () => {
  expect(await pagesWithEditActionsFor('mechanic')).toHaveLength(PAGES.length);
});
