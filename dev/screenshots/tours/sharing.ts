import { readFile } from 'node:fs/promises';
import type { Visitor } from '../../preview/visitor';
import type { Tour } from '../tour';

async function handOver(user: Visitor): Promise<Buffer> {
  const [download] = await Promise.all([
    user.page.waitForEvent('download'),
    user.press('Hand over to a team-mate'),
  ]);
  return readFile(await download.path());
}

async function chooseFile(user: Visitor, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([
    user.page.waitForEvent('filechooser'),
    user.press('Choose file'),
  ]);
  await chooser.setFiles({ name: 'Heat.kerbline', mimeType: 'application/octet-stream', buffer });
}

export const tour: Tour = async ({ user, signInAs, shoot }) => {
  await signInAs('mechanic');
  await user.press('Sessions', 'tab');
  await user.press(/best lap/);
  await user.press('Share session');
  await shoot('share');
  const file = await handOver(user);
  await user.page.getByRole('dialog').waitFor({ state: 'detached' });

  await user.press('Back');
  await user.press('Open a hand-over');
  await shoot('open');
  await chooseFile(user, file.subarray(0, -1));
  await user.see(/^This hand-over is damaged/);
  await shoot('damaged');
  await chooseFile(user, file);
  await user.see('Pace');
  await shoot('opened');
};
