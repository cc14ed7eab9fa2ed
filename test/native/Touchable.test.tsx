import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Touchable } from '../../src/components/Button/Touchable';

const renderGuardedButtons = () => {
  const onPress = jest.fn();
  render(
    <View>
      <Touchable aria-label="First" ignoresDoubleTap onPress={onPress} />
      <Touchable aria-label="Second" ignoresDoubleTap onPress={onPress} />
    </View>,
  );
  return onPress;
};

const pressButton = (name: string) =>
  fireEvent.press(screen.getByLabelText(name));

beforeEach(() => jest.useFakeTimers());
afterEach(() => act(() => jest.runOnlyPendingTimers()));

test.each(['First', 'Second'])(
  'the second tap of a double tap is ignored on %s',
  name => {
    const onPress = renderGuardedButtons();
    pressButton('First');
    pressButton(name);
    expect(onPress).toHaveBeenCalledTimes(1);
  },
);

test('a tap half a second later acts again', () => {
  const onPress = renderGuardedButtons();
  pressButton('First');
  act(() => jest.advanceTimersByTime(500));
  pressButton('First');
  expect(onPress).toHaveBeenCalledTimes(2);
});
