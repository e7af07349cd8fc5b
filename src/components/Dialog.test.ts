import { Keyboard } from 'react-native';

import { askConfirmation } from './Dialog';

test('a dialog closes the keyboard that would cover its buttons', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  void askConfirmation({ title: 'Discard?', message: 'It is not saved.', confirmLabel: 'Discard' });

  expect(dismissKeyboard).toHaveBeenCalled();
});
