import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { FieldScrollView } from './FieldScrollView';
import { TextField } from './TextField';

const FIELD_Y = 300;
const FIELD_HEIGHT = 52;

beforeEach(() => {
  ScrollView.prototype.scrollTo.mockClear();
  View.prototype.measureLayout.mockImplementation((ancestor, onSuccess) =>
    onSuccess(0, FIELD_Y, 200, FIELD_HEIGHT),
  );
  render(
    <FieldScrollView testID="scrollView">
      <TextField label="Length" />
    </FieldScrollView>,
  );
  fireEvent(screen.getByLabelText('Length'), 'focus');
});

function resizeViewport(height) {
  fireEvent(screen.getByTestId('scrollView'), 'layout', { nativeEvent: { layout: { height } } });
}

test('a viewport that shrinks scrolls the focused field above its lower edge', () => {
  resizeViewport(100);
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 260, animated: false });
});

test('a field that fits the viewport leaves it at the top', () => {
  resizeViewport(600);
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});

test('a resize after the field has lost focus does not scroll', () => {
  fireEvent(screen.getByLabelText('Length'), 'blur');
  resizeViewport(100);
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
