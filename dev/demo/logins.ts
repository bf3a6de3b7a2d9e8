import type { SignUp } from '../../domain/accounts';
import type { Role } from '../../domain/roles';

export const DEMO_TEAM_NAME = 'Demo Kart Team';
export const DEMO_PASSWORD = 'kerbline-demo';

export function demoLogin(role: Role): SignUp {
  return { email: `${role}@example.com`, password: DEMO_PASSWORD, displayName: `Demo ${role}` };
}
