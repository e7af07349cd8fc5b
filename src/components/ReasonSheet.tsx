import { useStore } from '@tanstack/react-form';
import type { PropsWithChildren } from 'react';

import { useApiForm } from '@/forms/useApiForm';

import { Button } from './Button';
import { Chip, ChipGroup } from './Chip';
import { Sheet, useSheetDiscardGuard } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

interface ReasonSheetProps extends PropsWithChildren {
  title: string;
  /** Names the consequence of the action. */
  message?: string;
  label: string;
  confirmLabel: string;
  /** Common reasons, each entered with one tap. */
  suggestions?: string[];
  isOptional?: boolean;
  isDestructive?: boolean;
  /** Sends the request. Its mutation sets `handlesError`, and names the text `reason`. */
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for one text before an action, and closes when the action succeeds. */
export function ReasonSheet(props: ReasonSheetProps) {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <ReasonForm {...props} />
    </Sheet>
  );
}

function ReasonForm({
  message,
  label,
  confirmLabel,
  suggestions,
  isOptional,
  isDestructive,
  onSubmit,
  onClose,
  children,
}: ReasonSheetProps) {
  const { form, bindField, submit, isSubmitting } = useApiForm({
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => onSubmit(reason).then(onClose),
  });
  const reason = useStore(form.store, (state) => state.values.reason);
  useSheetDiscardGuard(reason !== '' && !suggestions?.includes(reason));

  return (
    <>
      {message ? <Text color="secondaryText">{message}</Text> : null}
      {children}
      <form.Field name="reason">
        {(field) => (
          <>
            {suggestions && (
              <ChipGroup>
                {suggestions.map((text) => (
                  <Chip
                    key={text}
                    label={text}
                    isSelected={field.state.value === text}
                    onPress={() => bindField(field).onChange(text)}
                  />
                ))}
              </ChipGroup>
            )}
            <TextField label={label} isOptional={isOptional} multiline {...bindField(field)} />
          </>
        )}
      </form.Field>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
