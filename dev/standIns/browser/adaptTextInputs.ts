import { TextInput } from 'react-native';

/** Makes the preview's text fields look and behave like a phone's. */
export function adaptTextInputs(): void {
  document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');
  // The bottom sheet calls this when a field loses focus, and react-native-web lacks it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
}
