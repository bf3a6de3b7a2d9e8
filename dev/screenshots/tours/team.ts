import type { Tour } from '../tour';

export const tour: Tour = async ({ user, signInAs, shoot }) => {
  async function visit(control: string | RegExp, name: string, wayBack: string): Promise<void> {
    await user.press(control);
    await shoot(name);
    await user.press(wayBack);
  }

  await signInAs('owner');
  await user.press('Team', 'tab');
  await user.see('Members');
  await shoot('tab', { whole: true });
  await visit('Switch team', 'picker', 'Back');
  await visit('Add driver', 'new-driver', 'Back');
  await visit(/^Demo parent/, 'member', 'Back');
  await visit(/^Roles on offer/, 'invite-roles', 'Close');
  await visit('Rename team', 'rename', 'Back');
  await visit('Transfer ownership', 'transfer', 'Close');
  await visit('Delete team', 'delete', 'Close');
  await user.press(/Junior driver.*sessions$/);
  await user.press('Edit driver');
  await shoot('edit-driver');
  await user.press('Delete driver');
  await shoot('delete-driver');
};
