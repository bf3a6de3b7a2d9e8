import type { Tour, TourTools } from '../tour';

const MILAN = { latitude: 45.46, longitude: 9.19 };

async function browse({ user, shoot }: TourTools): Promise<void> {
  await shoot('tab');
  await user.press('Italy');
  await shoot('country');
  await user.press(/^Emilia/);
  await shoot('region');
  await user.press('Back');
  await user.press('Back');

  await user.press('Near me');
  await shoot('near-me-asking');
  await user.page.context().setGeolocation(MILAN);
  await user.page.context().grantPermissions(['geolocation']);
  await user.press('Use my location');
  await user.see(/km away/);
  await shoot('near-me');
  await user.press('Back');
}

async function correctLayout({ user, shoot }: TourTools): Promise<void> {
  await user.press(/7 Laghi/);
  await shoot('circuit', { whole: true });
  await user.press('Edit layout');
  await shoot('layout-line', { whole: true });
  await user.press('Corners', 'tab');
  await shoot('layout-corners');
  await user.press('Add corner');
  await shoot('layout-corner');
  await user.type('Layout name', 'International');
  await user.press('Save layout');
  await user.see('Best laps');
  await shoot('circuit-named');
  await user.press('Back');
}

async function addCircuit({ user, shoot }: TourTools): Promise<void> {
  await user.press('Add a circuit');
  await user.type('Name', 'Club track');
  await user.choose('Country', 'Argentina');
  await user.type('Region', 'b');
  await shoot('new', { whole: true });
  await user.press('Buenos Aires');
  await user.press(/^Draw from a listed circuit/);
  await shoot('new-outlines');
  await user.press(/Italy/, 'radio');
  await shoot('new-drawn', { whole: true });
  await user.press('Save circuit');
  await user.see('Delete circuit');
  await shoot('custom', { whole: true });
  await user.press('Back');
}

export const tour: Tour = async (tools) => {
  const { user, signInAs, shoot } = tools;
  await signInAs('owner');
  await user.press('Circuits', 'tab');
  await browse(tools);
  await correctLayout(tools);
  await addCircuit(tools);

  await user.type('Search circuits', 'sao');
  await shoot('search');
  await user.press(/^Kartódromo de Atibaia/);
  await shoot('listed', { whole: true });
  await user.press('Set start line');
  await shoot('listed-line');
  await user.press('Back');
  await user.press('Back');
  await user.press(/^Kart Clube Ourinhos/);
  await shoot('unmapped');
};
