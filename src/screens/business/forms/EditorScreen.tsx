import type { ComponentProps, ReactNode } from 'react';

import type { Business, ListingUpdate } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/Button';
import { FormScreen } from '@/forms/FormScreen';

type FormScreenProps = ComponentProps<typeof FormScreen>;

/** What surrounds a form's fields: a step of the guided set-up, or an editor of its own. */
export interface EditorFrame extends Pick<
  FormScreenProps,
  'title' | 'header' | 'submitLabel' | 'secondaryAction'
> {
  heading?: ReactNode;
  /** A button below the fields. While it loads, leaving does not ask about unsaved changes. */
  deleteAction?: ButtonProps;
}

export interface ListingFormProps {
  business: Business;
  frame: EditorFrame;
  onSave: (update: ListingUpdate) => Promise<unknown>;
}

interface EditorScreenProps extends Pick<
  FormScreenProps,
  'formState' | 'isUploading' | 'children'
> {
  frame: EditorFrame;
}

export function EditorScreen({ frame, children, ...formProps }: EditorScreenProps) {
  const { heading, deleteAction, ...screenProps } = frame;
  return (
    <FormScreen {...screenProps} {...formProps} isDeleted={deleteAction?.isLoading}>
      {heading}
      {children}
      {deleteAction && <Button variant="dangerText" {...deleteAction} />}
    </FormScreen>
  );
}
