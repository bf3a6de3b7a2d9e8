import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../ErrorBoundary';

const fault = new Error('laps is undefined');

function renderBrokenPage() {
  const page = { isBroken: true, onError: jest.fn() };
  function Page() {
    if (page.isBroken) throw fault;
    return <Text>Recent sessions</Text>;
  }
  render(
    <ErrorBoundary onError={page.onError}>
      <Page />
    </ErrorBoundary>,
  );
  return page;
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => console.error.mockRestore());

it('shows plain words in place of a screen that fails to draw', () => {
  renderBrokenPage();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(screen.queryByText(/laps is undefined/)).toBeNull();
});

it('reports the error', () => {
  expect(renderBrokenPage().onError).toHaveBeenCalledWith(fault);
});

it('draws the screens afresh when the user goes back', () => {
  renderBrokenPage().isBroken = false;

  fireEvent.press(screen.getByRole('button', { name: 'Go back to Home' }));

  expect(screen.getByText('Recent sessions')).toBeOnTheScreen();
});
