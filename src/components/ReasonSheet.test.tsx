import { act, fireEvent, screen } from '@testing-library/react-native';

import { t } from '@/i18n';
import { renderScreen } from '@/testing/render';

import { ReasonSheet } from './ReasonSheet';

async function pressBackAfterTyping(text) {
  jest.useFakeTimers();
  const intercept = jest.fn(() => () => {});
  renderScreen(
    () => (
      <ReasonSheet
        title="Decline"
        label="Reason"
        confirmLabel="Send"
        suggestions={['Closed']}
        onSubmit={async () => {}}
        onClose={() => {}}
      />
    ),
    { adapters: { backButton: { intercept } } },
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
  fireEvent.changeText(screen.getByLabelText('Reason'), text);
  await act(() => jest.advanceTimersByTimeAsync(100));
  const [handleBack] = intercept.mock.lastCall;
  act(() => void handleBack());
}

test('Back asks before it discards a typed reason', async () => {
  await pressBackAfterTyping('The vet is ill');

  expect(screen.getByText(t('common.discard.title'))).toBeOnTheScreen();
});

test.each(['', 'Closed'])('Back does not ask when the reason is "%s"', async (text) => {
  await pressBackAfterTyping(text);

  expect(screen.queryByText(t('common.discard.title'))).toBeNull();
});
