import type { Tour, TourTools } from '../tour';

const whole = { whole: true };

async function visitSetups({ user, shoot }: TourTools): Promise<void> {
  await user.press('Setups', 'tab');
  await shoot('setups', whole);
  await user.press(/^Version 3/);
  await shoot('setup-version', whole);
  await user.press('Copy to a new setup');
  await shoot('setup-form', whole);
  await user.press(/^More/);
  await user.type('Rear pressure', '8,5');
  await user.type('Gearing', '11-82');
  await user.press('Save setup');
  await shoot('setup-form-refused', whole);
  await user.press('Back');
  await user.press('Discard changes');
  await user.press('Back');
}

async function visitService({ user, shoot }: TourTools): Promise<void> {
  await user.press('Service', 'tab');
  await user.press('Log service');
  await user.press('Brake pads');
  await user.type('Running hours', '6');
  await shoot('service-form', whole);
  await user.press('Save record');
  await user.see('6 h left');
  await shoot('service');
  await user.press(/^Chain/);
  await shoot('service-record');
  await user.press('Back');
}

async function visitFiles({ user, shoot }: TourTools): Promise<void> {
  await user.press('Files', 'tab');
  const choosing = user.page.waitForEvent('filechooser');
  await user.press('Add a document');
  const name = 'Homologation form.pdf';
  await (
    await choosing
  ).setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.alloc(240_000) });
  await user.see(name);
  await shoot('files');
  await user.press(/^Homologation/);
  await shoot('file');
  await user.press('Close');
}

async function visitKart(tools: TourTools): Promise<void> {
  const { user, shoot } = tools;
  await user.press(/^Kart 27/);
  await shoot('kart');
  await user.press('Delete kart');
  await shoot('kart-delete');
  await user.press('Cancel');
  await user.press('Edit kart');
  await shoot('kart-form');
  await user.press('Back');
  await visitSetups(tools);
  await visitService(tools);
  await visitFiles(tools);
  await user.press('Back');
}

async function visitWithForm(
  { user, shoot }: TourTools,
  row: RegExp,
  subject: string,
): Promise<void> {
  await user.press(row);
  await shoot(subject, whole);
  await user.press(`Edit ${subject}`);
  await shoot(`${subject}-form`);
  await user.press('Back');
  await user.press('Back');
}

export const tour: Tour = async (tools) => {
  await tools.signInAs('mechanic');
  await tools.user.press('Garage', 'tab');
  await tools.shoot('list');
  await visitKart(tools);
  await visitWithForm(tools, /^IAME X30 Junior/, 'engine');
  await visitWithForm(tools, /^Slicks, set A/, 'equipment');
};
