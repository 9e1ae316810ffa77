// Every test through the screens leans on `tap`, which must fail wherever a finger would.
import { configure, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { Modal } from '../../components/Modal';
import { Touchable } from '../../components/Touchable';
import { tap } from '../support/app';

const onPress = jest.fn();
const Save = (props) => <Touchable label="Save" onPress={onPress} {...props} />;

const inView = (props) => (
  <View {...props}>
    <Save />
  </View>
);

const under = (cover) => (
  <View>
    <Save />
    <View>{cover}</View>
  </View>
);

configure({ asyncUtilTimeout: 1 });

test('a tap presses in before it presses, and the next is not taken for a double tap', async () => {
  const onPressIn = jest.fn();
  await render(
    <Modal label="Rename">
      <Save onPressIn={onPressIn} />
    </Modal>,
  );
  await tap('Save');
  await tap('Save');
  expect(onPressIn.mock.invocationCallOrder[0]).toBeLessThan(onPress.mock.invocationCallOrder[0]);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test.each([
  ['disabled', () => <Save disabled />, 'disabled'],
  ['hidden', () => inView({ style: { display: 'none' } }), 'hidden'],
  ['under the property pointerEvents: none', () => inView({ pointerEvents: 'none' }), 'pointerEvents keeps'],
  [
    'under the style pointerEvents: none',
    () => inView({ style: { pointerEvents: 'none' } }),
    'pointerEvents keeps',
  ],
  [
    'in a view that captures touches',
    () => inView({ onStartShouldSetResponderCapture: () => true }),
    'does not take',
  ],
  ['behind a dialog or sheet', () => under(<Modal label="Rename" />), 'behind a dialog'],
])('a tap fails on a control that is %s', async (_, Scene, reason) => {
  await render(<Scene />);
  await expect(tap('Save')).rejects.toThrow(reason);
  expect(onPress).not.toHaveBeenCalled();
});
