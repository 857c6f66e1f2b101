import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { AppError } from '../domain/AppError';
import { getErrorMessage } from '../i18n';
import { ErrorBanner } from './Banner';
import { TextField } from './TextField';

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => announceForAccessibility.mockClear());

test('a field announces its error once, with its label', () => {
  render(<TextField label="Age" />);
  screen.rerender(<TextField label="Age" value="7" errorMessage="Too old" />);
  screen.rerender(<TextField label="Age" value="70" errorMessage="Too old" />);
  expect(announceForAccessibility.mock.calls).toEqual([['Age: Too old']]);
});

test('an error banner announces its message', () => {
  const error = new AppError('storageFull');
  render(<ErrorBanner error={error} />);
  expect(announceForAccessibility.mock.calls).toEqual([[getErrorMessage(error)]]);
});
