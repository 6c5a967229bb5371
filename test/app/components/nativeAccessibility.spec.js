// Testing Library and the preview read aria props on any component, and the native views do not.
import { render, screen } from '@testing-library/react-native';
import Spinner from '../../../app/components/ui/Spinner.js';
import SwitchRow from '../../../app/components/ui/SwitchRow.js';
import Text from '../../../app/components/ui/Text.js';

test.each([
  ['Alert me', <SwitchRow key="switch" label="Alert me" isOn />],
  ['Loading', <Spinner key="spinner" />],
])('the label "%s" reaches the native view', (expectedLabel, element) => {
  render(element);

  expect(screen.getByLabelText(expectedLabel)).toHaveProp('accessibilityLabel', expectedLabel);
});

test('a live region reaches the native text', () => {
  render(<Text aria-live="polite">Uploading</Text>);

  expect(screen.getByText('Uploading')).toHaveProp('accessibilityLiveRegion', 'polite');
});
