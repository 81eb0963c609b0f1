import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, TextInput } from 'react-native';
import { useFieldInView } from '../../src/ui/field-in-view';

test('on iOS, a field far down is scrolled to once the keyboard is up', () => {
  const scrollTo = jest.fn();
  const { ref, innerViewRef } = renderHook(useFieldInView).result.current;
  Object.assign(ref, { current: { scrollTo } });
  Object.assign(innerViewRef, { current: {} });
  const focused = jest.spyOn(TextInput.State, 'currentlyFocusedInput') as jest.SpyInstance;
  const showKeyboard = () => DeviceEventEmitter.emit('keyboardDidShow', {});

  focused.mockReturnValue(null);
  showKeyboard();
  focused.mockReturnValue({
    measureLayout: (_: unknown, answer: (x: number, y: number) => void) => answer(16, 600),
  });
  showKeyboard();
  expect(scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 520 }]] : []);
});
