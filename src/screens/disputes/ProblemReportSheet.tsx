import { useEffect } from 'react';

import { useOpenDispute } from '@/api/disputes';
import { InputError } from '@/api/errors';
import type { Dispute } from '@/api/generated';
import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';
import { useApiForm } from '@/forms/useApiForm';
import { t } from '@/i18n';

type Category = Dispute['category'];

const CATEGORIES: Category[] = ['not_provided', 'not_as_described', 'pet_safety', 'other'];

export interface ProblemDraft {
  category: Category | null;
  text: string;
}

interface ProblemReportSheetProps {
  paymentId: string;
  draft: ProblemDraft;
  /** Receives the values when the sheet closes, so that a stray swipe loses no text. */
  onSaveDraft: (draft: ProblemDraft) => void;
  onClose: () => void;
}

export function ProblemReportSheet(props: ProblemReportSheetProps) {
  return (
    <Sheet title={t('disputes.report')} onClose={props.onClose}>
      <ProblemReportForm {...props} />
    </Sheet>
  );
}

function ProblemReportForm({ paymentId, draft, onSaveDraft, onClose }: ProblemReportSheetProps) {
  const { mutateAsync: openDispute } = useOpenDispute();
  const { form, bindField, submit, isSubmitting } = useApiForm({
    defaultValues: draft,
    onSubmit: async ({ category, text }) => {
      if (!category) throw new InputError('category', 'problem_required');
      await openDispute({ path: { id: paymentId }, body: { category, text } });
      showToast(t('disputes.sent'));
      onClose();
    },
  });
  useEffect(() => () => onSaveDraft(form.state.values), [form, onSaveDraft]);
  return (
    <>
      <Text color="secondaryText">{t('disputes.explanation')}</Text>
      <form.Field name="category">
        {(field) => {
          const { value, onChange, error } = bindField(field);
          return (
            <Field label={t('disputes.category')} error={error}>
              <ChipGroup>
                {CATEGORIES.map((category) => (
                  <Chip
                    key={category}
                    label={t(`disputes.categories.${category}`)}
                    isSelected={category === value}
                    onPress={() => onChange(category)}
                  />
                ))}
              </ChipGroup>
            </Field>
          );
        }}
      </form.Field>
      <form.Field name="text">
        {(field) => (
          <TextField
            label={t('disputes.text')}
            hint={t('disputes.textHint')}
            multiline
            {...bindField(field)}
          />
        )}
      </form.Field>
      <Button label={t('disputes.send')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
