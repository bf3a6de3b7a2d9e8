import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { App } from '../App';

/** Starts the whole app on a phone. One runs at a time, so this ends the one before. */
export async function launch(phone) {
  quit();
  // Requests and timers move the app on by themselves, as on a phone, and never inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App services={phone.services} />);
  await screen.findAllByRole('button');
}

function quit() {
  if (!screen.isDetached && screen.toJSON() !== null) screen.unmount();
}

/** The open sheet, if there is one, and else the screen. */
function topLayer() {
  const sheet = screen.root
    .findAll((node) => typeof node.type === 'string' && node.props.role === 'dialog')
    .at(-1);
  return sheet ? within(sheet) : screen;
}

/** Waits for the control with this name to be enabled, and presses it. */
export async function press(name, role = 'button') {
  fireEvent.press(await waitFor(() => topLayer().getByRole(role, { name, disabled: false })));
}

export async function type(label, text) {
  fireEvent.changeText(await waitFor(() => topLayer().getByLabelText(label)), text);
}

/** Opens the picker of the field with this label, and takes an option. */
export async function choose(label, option) {
  await press(new RegExp(`^${label}: `));
  await press(option, 'radio');
}

export function openTab(name) {
  return press(name, 'tab');
}

/** Starts the app, goes to a tab, and gives the phone back. */
export async function launchOnTab(phone, tab) {
  await launch(phone);
  await openTab(tab);
  return phone;
}

/** Jest lays nothing out, and charts and maps wait to learn their size. */
export async function giveSize(testId, layout) {
  fireEvent(await screen.findByTestId(testId), 'layout', { nativeEvent: { layout } });
}
