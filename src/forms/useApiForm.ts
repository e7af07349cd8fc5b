import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage, getFieldErrors } from '@/api/errors';
import { showErrorToast, showToast } from '@/components/Toast';
import { t } from '@/i18n';

const MAX_VISIBLE_FIELD_COUNT = 3;

interface ApiFormOptions<Values> {
  /** Keys are the request's field names, so that a server error reaches its field. */
  defaultValues: Values;
  onSubmit: (values: Values) => Promise<unknown>;
}

interface BoundField<Value> {
  name: string;
  state: { value: Value };
  handleChange: (value: NoInfer<Value>) => void;
}

/**
 * A form whose rules are the server's. When `onSubmit` rejects, each field error shows beside
 * its field, any other error is a toast, and the values stay.
 */
export function useApiForm<Values extends object>({
  defaultValues,
  onSubmit,
}: ApiFormOptions<Values>) {
  const [fieldErrors, setFieldErrors] = useState<Record<string, string | undefined>>({});
  const form = useForm({
    defaultValues,
    onSubmit: async ({ value, formApi }) => {
      setFieldErrors({});
      try {
        await onSubmit(value);
      } catch (error) {
        const errors = getFieldErrors(error);
        setFieldErrors(errors);
        const names = Object.keys(errors);
        const isShownInline =
          names.length > 0 && names.every((name) => name in formApi.state.fieldMeta);
        if (!isShownInline) {
          showErrorToast(error);
        } else if (Object.keys(value).length > MAX_VISIBLE_FIELD_COUNT) {
          // A long form may have scrolled its invalid field out of view.
          showToast(t('common.errors.invalid_input'), 'error');
        } else {
          AccessibilityInfo.announceForAccessibility(getErrorMessage(error));
        }
      }
    },
  });
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);

  /** Returns the `value`, `onChange` and `error` props of a control. */
  function bindField<Value>(field: BoundField<Value>) {
    return {
      value: field.state.value,
      error: fieldErrors[field.name],
      onChange: (value: Value) => {
        field.handleChange(value);
        if (fieldErrors[field.name]) setFieldErrors({ ...fieldErrors, [field.name]: undefined });
      },
    };
  }

  return {
    form,
    bindField,
    fieldErrors,
    isSubmitting,
    hasUnsavedChanges: isEdited && !isSubmitting,
    submit: () => {
      if (!form.state.isSubmitting) void form.handleSubmit();
    },
  };
}
