import {checkInput, type FieldProblems} from '@vairolar/core/check-input';
import {t} from 'i18next';
import {useEffect, useRef, useState} from 'react';
import type * as v from 'valibot';
import {ApiError} from '~/api/api-error';
import {useAction} from '~/api/use-action';
import {readDraft, removeDraft, saveChanges} from '~/store/drafts';
import {$language} from '~/store/language';
import {
  valueAt,
  withValueAt,
  type FieldPath,
  type ValueAt,
} from '~/utils/field-path';
import {toast} from '~/utils/toast';

type Options<Values, Clean> = {
  onSubmit: (clean: Clean) => unknown;
  /** Turns what the fields hold into what the schema takes, where they differ. */
  toInput?: (values: Values) => unknown;
  /** Keeps what was typed under this name until it is submitted. */
  draft?: string;
  /** For a form in a sheet: a refusal that comes after it has closed is toasted. */
  open?: boolean;
  /** Heads that toast, since a reason alone does not say what was refused. */
  failure?: string;
};

export type Form<Values extends Record<string, unknown>> = ReturnType<
  typeof useForm<v.GenericSchema, Values>
>;

export const useForm = <
  Schema extends v.GenericSchema,
  Values extends Record<string, unknown>,
>(
  schema: Schema,
  initial: Values,
  {
    onSubmit,
    toInput,
    draft,
    open = true,
    failure,
  }: Options<Values, v.InferOutput<Schema>>,
) => {
  const [values, setValues] = useState<Values>(() => ({
    ...initial,
    ...(draft ? readDraft<Values>(draft) : undefined),
  }));
  const [errors, setErrors] = useState<FieldProblems>({});
  // Ahead of `values` when one event changes a field and then submits.
  const typed = useRef(values);
  const names = Object.keys(initial);
  const onlyField = names.length === 1 ? names[0] : undefined;

  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = open;
    return () => {
      isShown.current = false;
    };
  }, [open]);

  const checkAll = () =>
    checkInput(
      schema,
      toInput ? toInput(typed.current) : typed.current,
      $language.get(),
    );

  const problemsIn = (paths: string[]): FieldProblems => {
    const checked = checkAll();
    return Object.fromEntries(
      Object.entries(checked.ok ? {} : checked.fields).filter(([found]) =>
        paths.some(path => `${found}.`.startsWith(`${path}.`)),
      ),
    );
  };

  const change = (changed: Partial<Values>) => {
    typed.current = {...typed.current, ...changed};
    setValues(typed.current);
    setErrors(problemsIn(Object.keys(errors)));
    if (draft) {
      saveChanges(draft, initial, typed.current);
    }
  };

  const dropDraft = () => draft && removeDraft(draft);

  const submission = useAction(async () => {
    const checked = checkAll();
    setErrors(checked.ok ? {} : checked.fields);
    if (!checked.ok) {
      // In a longer form, the field at fault may be out of sight.
      return onlyField ?? toast(t('problems.checkFields'), {tone: 'bad'});
    }
    try {
      await onSubmit(checked.value);
      dropDraft();
    } catch (error) {
      if (error instanceof ApiError && error.kind === 'refused') {
        if (onlyField && isShown.current) {
          return setErrors({
            [onlyField]: error.fields[onlyField] ?? error.message,
          });
        }
        setErrors(error.fields);
        // A server's error may come after the write.
        if (failure && !isShown.current && (error.status ?? 0) < 500) {
          return toast(failure, {tone: 'bad', detail: error.message});
        }
      }
      throw error;
    }
  });

  return {
    values,
    errors,
    change,
    busy: submission.busy,
    submit: async () => {
      await submission.run();
    },
    /** Props for any input of the kit. */
    field: <Path extends FieldPath<Values>>(path: Path) => ({
      value: valueAt(values, path) as ValueAt<Values, Path>,
      onChange: (value: ValueAt<Values, Path>) =>
        change(withValueAt(typed.current, path, value)),
      error: errors[path],
    }),
    /** Shows the problems of these fields alone, and answers whether there are none. */
    check: (paths: string[]) => {
      const problems = problemsIn(paths);
      setErrors(problems);
      return Object.keys(problems).length === 0;
    },
    reset: () => {
      change(initial);
      setErrors({});
      dropDraft();
    },
  };
};
