import { screen } from '@testing-library/react-native';
import { openTab, press, type } from '../../test/app';

export async function signUp({ displayName, email, password }) {
  await press('Create an account');
  await type('Your name', displayName);
  await type('E-mail', email);
  await type('Password', password);
  await press('Sign up');
}

export async function signIn({ email, password }) {
  await type('E-mail', email);
  await type('Password', password);
  await press('Sign in');
}

export async function addDriver(name) {
  await openTab('Team');
  await press('Add driver');
  await type('Name', name);
  await press('Save driver');
  await screen.findByRole('button', { name });
}

export function findHome() {
  return screen.findByRole('heading', { name: 'Service due' });
}
