import { act, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import Dialog from '../../../app/components/ui/Dialog.js';
import { setSignInOpen } from '../../../app/store/sessionSlice.js';
import { createStore } from '../../../app/store/store.js';

function renderDialog({ isSignInOpen }) {
  const store = createStore({ session: { isSignInOpen } });
  render(
    <Provider store={store}>
      <Dialog isVisible title="Report" />
    </Provider>,
  );
  return store;
}

test('an open dialog is hidden only while Sign-in is open', () => {
  const store = renderDialog({ isSignInOpen: false });

  act(() => store.dispatch(setSignInOpen(true)));
  expect(screen.queryByText('Report')).toBeNull();

  act(() => store.dispatch(setSignInOpen(false)));
  expect(screen.getByText('Report')).toBeOnTheScreen();
});

test('a dialog opened from Sign-in is visible', () => {
  renderDialog({ isSignInOpen: true });

  expect(screen.getByText('Report')).toBeOnTheScreen();
});
