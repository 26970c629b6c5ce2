import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { InputScrollView } from './InputScrollView';

/** Returns scrollTo after the keyboard has left 300 points for a form with a focused input. */
function openKeyboard({ top, height }) {
  jest.clearAllMocks();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 320, height),
  });
  render(<InputScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  // The preset's ScrollView ignores innerViewRef.
  scrollView.props.innerViewRef.current = {};
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
  return scrollView.instance.scrollTo;
}

it('scrolls a covered input to just above the keyboard', () => {
  expect(openKeyboard({ top: 500, height: 46 })).toHaveBeenCalledWith({ y: 282 });
});

it('does not scroll for an input that is still in view', () => {
  expect(openKeyboard({ top: 100, height: 46 })).not.toHaveBeenCalled();
});

it('shows the top of an input that is taller than the view', () => {
  expect(openKeyboard({ top: 500, height: 400 })).toHaveBeenCalledWith({ y: 464 });
});

it('scrolls again when an error lengthens the form', () => {
  const scrollTo = openKeyboard({ top: 500, height: 46 });

  fireEvent(screen.UNSAFE_getByType(ScrollView), 'contentSizeChange');

  expect(scrollTo).toHaveBeenCalledTimes(2);
});
