import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { renderScreen } from '@/testing/render';

import { Sheet } from './Sheet';

beforeEach(() => jest.useFakeTimers());

async function renderSheet(onClose = () => {}) {
  let navigation;
  renderScreen((props) => {
    navigation = props.navigation;
    return <Sheet title="Reason" onClose={onClose} />;
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  return navigation;
}

test('opening a sheet closes the keyboard that would cover it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderSheet();

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a sheet closes when another screen opens', async () => {
  const onClose = jest.fn();
  const navigation = await renderSheet(onClose);

  act(() => navigation.push('Test'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the end of an unmounted sheet’s animation does not call onClose', async () => {
  const onClose = jest.fn();
  await renderSheet(onClose);
  const { onDismiss } = screen.UNSAFE_getByType(BottomSheetModal.type).props;

  screen.unmount();
  onDismiss();

  expect(onClose).not.toHaveBeenCalled();
});
