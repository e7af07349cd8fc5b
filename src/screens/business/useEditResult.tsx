import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { EditResult } from '@/api/generated';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { t } from '@/i18n';

import { AffectedBookings } from './components/AffectedBookings';
import { useCloseEditor } from './useCloseEditor';

/**
 * `finishEdit` leaves an editor after a save. If the edit conflicts with bookings, the editor
 * stays and renders `resultScreen`, which lists them.
 */
export function useEditResult() {
  const navigation = useNavigation();
  const closeEditor = useCloseEditor();
  const [result, setResult] = useState<EditResult | null>(null);

  function finishEdit(editResult: EditResult, message?: string) {
    if (editResult.affectedBookingCount > 0) setResult(editResult);
    else closeEditor(message);
  }

  const resultScreen = result && (
    <Screen
      title={t('business.affected.title')}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <ScreenScroll>
        <AffectedBookings result={result} onOpen={(id) => navigation.navigate('Booking', { id })} />
      </ScreenScroll>
    </Screen>
  );
  return { finishEdit, resultScreen };
}
