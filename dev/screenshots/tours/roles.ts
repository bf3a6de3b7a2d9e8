import type { Role } from '../../../domain/roles';
import type { Tour, TourTools } from '../tour';

async function visitAs(role: Role, { user, signInAs, shoot }: TourTools): Promise<void> {
  await signInAs(role);
  await user.see(/^Latest run/);
  await shoot(`${role}-home`);
  await user.press(/^Latest run/);
  await user.see(/^Turn \d+, /);
  await shoot(`${role}-laps`, { whole: true });
  await user.press(/^Notes/, 'tab');
  await shoot(`${role}-notes`);
  await user.press('Back');

  await user.press('Garage', 'tab');
  await shoot(`${role}-garage`);
  await user.press(/^Kart 27/);
  await user.press('Service', 'tab');
  await shoot(`${role}-service`);
  await user.press('Back');

  await user.press('Team', 'tab');
  await user.see('Members');
  await shoot(`${role}-team`, { whole: true });
  await user.press('Settings', 'tab');
  await user.press('Sign out');
  await user.press('Sign out');
  await user.see('Forgot your password?');
}

/** What the roles that edit little or nothing see. A driver sees what a parent does. */
export const tour: Tour = async (tools) => {
  await visitAs('coach', tools);
  await visitAs('parent', tools);
};
