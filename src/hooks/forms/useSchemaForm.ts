import { usePreventRemove } from '@react-navigation/native';
import { type FormikErrors, useFormik } from 'formik';
import { useCallback, useRef, useState } from 'react';
import { getUserMessage } from '../../domain/errors';
import type { FormDefinition } from '../../domain/forms/formDefinition';
import { useDialogs } from '../dialogs/useDialogs';
import { useAppNavigation } from '../useAppNavigation';

type FieldName<Values> = keyof Values & string;

interface FieldProps<Value> {
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
  onBlur: () => void;
}

export interface SchemaForm<Values> {
  values: Values;
  getFieldProps: <Name extends FieldName<Values>>(
    name: Name,
  ) => FieldProps<Values[Name]>;
  setValues: (changes: Partial<Values>) => void;
  submitForm: () => void;
  /** Closes the screen without asking about unsaved changes. */
  discardForm: () => void;
  /** Asks if there are unsaved changes. Resolves to false to keep them. */
  confirmDiscard: () => Promise<boolean>;
  /** Restores the initial values and allows another save. Its identity is stable. */
  resetForm: () => void;
  isSaving: boolean;
  /** True after a submission that validation refused, until it is corrected. */
  hasFieldErrors: boolean;
  /** Why the last valid submission was not stored. */
  saveError?: string;
}

interface SchemaFormOptions<Values, Output, Result> {
  definition: FormDefinition<Values, Output>;
  /** Stores the parsed values. If it rejects, the form stays as it is. */
  onSave: (output: Output) => Promise<Result>;
  /** Runs once after a successful save, and must leave, remount or reset the form. */
  onSaved: (result: Result) => void;
}

/**
 * Connects formik to a zod schema. The form saves at most once, and asks
 * before its screen is closed with unsaved changes.
 */
export function useSchemaForm<Values extends object, Output, Result>({
  definition,
  onSave,
  onSaved,
}: SchemaFormOptions<Values, Output, Result>): SchemaForm<Values> {
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const [saveError, setSaveError] = useState<string>();
  // A ref, because a second tap can arrive before the next render.
  const saveState = useRef<'idle' | 'saving' | 'closed'>('idle');

  function validateValues(values: Values): FormikErrors<Values> {
    const errors: Record<string, string> = {};
    const issues = definition.schema.safeParse(values).error?.issues ?? [];
    for (const issue of issues) {
      errors[String(issue.path[0])] ??= issue.message;
    }
    return errors as FormikErrors<Values>;
  }

  async function saveValues(values: Values): Promise<void> {
    if (saveState.current !== 'idle') {
      return;
    }
    saveState.current = 'saving';
    setSaveError(undefined);
    let result: Result;
    try {
      result = await onSave(definition.schema.parse(values));
    } catch (error) {
      saveState.current = 'idle';
      setSaveError(getUserMessage(error));
      return;
    }
    saveState.current = 'closed';
    onSaved(result);
  }

  const formik = useFormik({
    initialValues: definition.initialValues,
    validate: validateValues,
    onSubmit: saveValues,
  });

  const { resetForm: resetFormik } = formik;
  const resetForm = useCallback(() => {
    saveState.current = 'idle';
    setSaveError(undefined);
    resetFormik();
  }, [resetFormik]);

  async function confirmDiscard(): Promise<boolean> {
    return (
      !formik.dirty ||
      requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      })
    );
  }

  usePreventRemove(formik.dirty, ({ data }) => {
    if (saveState.current === 'closed') {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) {
        navigation.dispatch(data.action);
      }
    });
  });

  const wasSubmitted = formik.submitCount > 0;
  return {
    values: formik.values,
    getFieldProps(name) {
      const { error, touched } = formik.getFieldMeta(name);
      return {
        value: formik.values[name],
        error: touched || wasSubmitted ? error : undefined,
        onChange: (value) => void formik.setFieldValue(name, value),
        // An error under a field that was left empty would move the control
        // that the user is tapping.
        onBlur: () =>
          void formik.setFieldTouched(name, formik.values[name] !== ''),
      };
    },
    setValues: (changes) =>
      void formik.setValues((values) => ({ ...values, ...changes })),
    submitForm: () => void formik.submitForm(),
    discardForm() {
      saveState.current = 'closed';
      navigation.goBack();
    },
    confirmDiscard,
    resetForm,
    isSaving: formik.isSubmitting,
    hasFieldErrors: wasSubmitted && !formik.isValid,
    saveError,
  };
}
