import { useFormik } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import type { FieldErrors } from '@/domain/validation';
import { createStore } from '@/utils/store';

import { useAction } from './useAction';
import { useErrorTranslation } from './useErrorTranslation';

type TextFieldName<Values> = {
  [Name in keyof Values]: string extends Values[Name] ? Name : never;
}[keyof Values] &
  string;

interface FormOptions<Values> {
  initialValues: Values;
  /** Runs on every render, so the errors always describe the current values. */
  validate(values: Values): FieldErrors<Values>;
  onSubmit(values: Values): Promise<unknown>;
}

export interface Form<Values> {
  values: Values;
  isDirty: boolean;
  isValid: boolean;
  isSubmitting: boolean;
  /** True after a submit attempt, while any field is invalid. */
  isSubmitBlocked: boolean;
  /** What the latest `onSubmit` threw, or null. */
  submitError: unknown;
  setValue<Name extends keyof Values & string>(name: Name, value: Values[Name]): void;
  updateValues(getChanges: (values: Values) => Partial<Values>): void;
  /** Returns the translated error of a field that the user has left or tried to submit. */
  getError(name: keyof Values & string): string | undefined;
  getTextFieldProps(name: TextFieldName<Values>): {
    value: string;
    error: string | undefined;
    onChangeText(text: string): void;
    onBlur(): void;
  };
  submit(): void;
}

/** Shared by all forms, because a form's owner is above its scroll view in the component tree. */
const blockedSubmitCount = createStore(0);

/** Calls `listener` after invalid fields block any form's submit, once their errors are rendered. */
export function subscribeToBlockedSubmit(listener: () => void): () => void {
  return blockedSubmitCount.subscribe(listener);
}

export function useForm<Values extends object>({
  initialValues,
  validate,
  onSubmit,
}: FormOptions<Values>): Form<Values> {
  const { translateErrorCode } = useErrorTranslation();
  const submission = useAction(onSubmit);
  const areValuesValid = (values: Values): boolean =>
    !Object.values(validate(values)).some(Boolean);
  const formik = useFormik({
    initialValues,
    async onSubmit(values) {
      if (areValuesValid(values)) await submission.run(values);
    },
  });
  const errorCodes = validate(formik.values);
  const isValid = areValuesValid(formik.values);
  const isSubmitBlocked = formik.submitCount > 0 && !isValid;

  const reportBlockedSubmit = useEffectEvent(() => {
    if (isSubmitBlocked) blockedSubmitCount.setState(blockedSubmitCount.getState() + 1);
  });
  useEffect(() => reportBlockedSubmit(), [formik.submitCount]);

  function getError(name: keyof Values & string): string | undefined {
    const code = errorCodes[name];
    const isVisible = formik.submitCount > 0 || formik.touched[name];
    return code && isVisible ? translateErrorCode(code) : undefined;
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isValid,
    isSubmitting: submission.isRunning,
    isSubmitBlocked,
    submitError: submission.error,
    setValue: (name, value) => void formik.setFieldValue(name, value, false),
    // Formik's own setValues passes the last rendered values, which loses consecutive updates.
    updateValues: (getChanges) =>
      formik.setFormikState((state) => ({
        ...state,
        values: { ...state.values, ...getChanges(state.values) },
      })),
    getError,
    getTextFieldProps: (name) => ({
      value: formik.values[name] as string,
      error: getError(name),
      onChangeText: (text) => void formik.setFieldValue(name, text, false),
      onBlur: () => void formik.setFieldTouched(name, true, false),
    }),
    submit() {
      Keyboard.dismiss();
      void formik.submitForm();
    },
  };
}
