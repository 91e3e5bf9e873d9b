import { useRef, useState } from 'react';
import * as v from 'valibot';

// "4" on the way to "4500" is no mistake yet, nor is a rule across fields.
const mayBeUnfinished = (issue) => issue.type === 'min_value' || typeof issue.input === 'object';

/** A form's typed values and the errors to show for them, checked by a valibot schema. */
export function useForm(schema, initialValues) {
  const [form, setForm] = useState({
    values: initialValues,
    clean: initialValues,
    wasSubmitted: false,
  });
  const isSaving = useRef(false);
  const { values, clean, wasSubmitted } = form;

  const result = v.safeParse(schema, values, { abortPipeEarly: true });
  const isEdited = (name) => values[name] !== clean[name];
  const errors = Object.fromEntries(
    (result.issues ?? [])
      .filter((issue) => wasSubmitted || (isEdited(issue.path[0].key) && !mayBeUnfinished(issue)))
      .map((issue) => [issue.path[0].key, issue.message]),
  );

  const change = (fields) =>
    setForm((last) => ({ ...last, values: { ...last.values, ...fields } }));

  /** Calls `save` with the parsed values, one call at a time. */
  async function submit(save) {
    if (isSaving.current) return;
    setForm((last) => ({ ...last, wasSubmitted: true }));
    if (!result.success) return;
    isSaving.current = true;
    await save(result.output);
    isSaving.current = false;
  }

  return {
    values,
    hasErrors: Object.keys(errors).length > 0,
    isDirty: Object.keys(values).some(isEdited),
    field: (name) => ({
      value: values[name],
      error: errors[name],
      onChangeText: (text) => change({ [name]: text }),
    }),
    change,
    submit,
    reset: (next) => setForm({ values: next, clean: next, wasSubmitted: false }),
  };
}
