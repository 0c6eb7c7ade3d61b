import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { SheetScrollView } from './SheetScrollView';

function showKeyboard({ fieldTop }) {
  const addListener = jest.spyOn(Keyboard, 'addListener');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, fieldTop, 300, 50),
  });
  render(<SheetScrollView>{null}</SheetScrollView>);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 200 } } });

  const [, handleKeyboardShow] = addListener.mock.lastCall;
  handleKeyboardShow();
  return scrollView.instance;
}

it('scrolls to a focused field that the keyboard has covered', () => {
  expect(showKeyboard({ fieldTop: 400 }).scrollTo).toHaveBeenCalledWith({ y: 282 });
});

it('does not scroll while the focused field is visible', () => {
  expect(showKeyboard({ fieldTop: 100 }).scrollTo).not.toHaveBeenCalled();
});
