import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { Input, InsideSheet } from '../Input';
import { SheetFrame } from '../SheetFrame';

// The library's mock has no portal, which is what these tests are about.
jest.unmock('@gorhom/bottom-sheet');

function wrapper({ children }) {
  return (
    <GestureHandlerRootView>
      <ThemeProvider appearance="light">
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

function searchSheet(value) {
  return (
    <SheetFrame onClose={() => {}}>
      <InsideSheet value>
        <Input aria-label="Search" value={value} onChangeText={() => {}} />
      </InsideSheet>
    </SheetFrame>
  );
}

/** A sheet's content appears a frame after the sheet is rendered. */
function open(sheets) {
  render(sheets, { wrapper });
  act(() => jest.runOnlyPendingTimers());
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('leaves nothing behind when it is taken away before it has slid in', () => {
  open(searchSheet(''));
  const content = screen.getByLabelText('Search');

  screen.rerender(<></>);

  expect(content).not.toBeOnTheScreen();
});

it('keeps typed text while its owner’s value is still on the way', () => {
  open(searchSheet('Lon'));

  fireEvent.changeText(screen.getByLabelText('Search'), 'Lona');

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('Lona');
});

it('shows a text that its owner sets', () => {
  open(searchSheet('Lon'));

  screen.rerender(searchSheet(''));

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
});

it('leaves Android’s back button with the upper sheet when the lower one is drawn again', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const closeUpper = jest.fn();
  const sheets = () => (
    <>
      <SheetFrame onClose={() => {}} />
      <SheetFrame onClose={closeUpper} />
    </>
  );
  open(sheets());
  screen.rerender(sheets());

  const [, newestListener] = listen.mock.lastCall;
  newestListener();

  expect(closeUpper).toHaveBeenCalled();
});
