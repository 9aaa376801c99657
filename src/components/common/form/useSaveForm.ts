import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import type { StoredValue } from '../../../database/storedValues';
import type { WriteContext } from '../../../database/writeContext';
import { getFailureMessage } from '../../../i18n/errorMessages';
import type { Failure } from '../../../services/api/apiTypes';
import { useAction } from '../hooks/useAction';
import { useAdapters } from '../hooks/useAdapters';
import { useMemberSession } from '../hooks/useSession';
import { TRANSLATED_ERROR_TYPE } from './FieldFrame';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useDraft } from './useDraft';

interface SaveFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<Values>;
  /** Runs in one transaction. A DomainError with a `field` parameter is shown under that field. */
  save: (context: WriteContext, output: Output) => Promise<void>;
  onSaved: (output: Output) => void;
  /** Runs between validation and saving. Resolving with false returns to the form. */
  confirmSave?: (output: Output) => Promise<boolean>;
  /** Whether leaving would lose input. The default is whether any value differs from `defaultValues`. */
  hasInput?: (values: Values) => boolean;
  /** Where the input is kept until it is saved or discarded. It needs `hasInput`. */
  draft?: StoredValue<NoInfer<Values>>;
  /** What `draft` held when the form opened. The form starts with it instead of `defaultValues`. */
  restoredValues?: NoInfer<Values>;
}

export interface SaveForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submit: () => void;
  isSaving: boolean;
  /** A failed save that belongs to no field, until the user edits a field. The input is kept. */
  failure: Failure | null;
  /** Present while the form holds a restored draft. It resets the form to `defaultValues`. */
  discardRestoredDraft?: () => void;
}

/** A form that validates with a schema, saves once to SQLite, and asks before its input is lost. */
export function useSaveForm<Values extends FieldValues, Output>(
  options: SaveFormOptions<Values, Output>,
): SaveForm<Values, Output> {
  const navigation = useNavigation();
  const session = useMemberSession();
  const { playSuccessHaptic } = useAdapters();
  const confirmDiscard = useDiscardConfirmation();
  const [failure, setFailure] = useState<Failure | null>(null);
  const [isRestored, setIsRestored] = useState(options.restoredValues !== undefined);
  const isSavedRef = useRef(false);

  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(options.schema),
    defaultValues: (options.restoredValues ?? options.defaultValues) as DefaultValues<Values>,
  });
  // This renders the form again when typing changes the answer. The answer may also depend on the caller's state.
  useWatch({
    control: form.control,
    compute: (values: Values) => options.hasInput?.(values),
  });
  const hasInput = options.hasInput?.(form.getValues()) ?? form.formState.isDirty;
  const closeDraft = useDraft(form, options.draft, hasInput);

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type }) => {
          if (type === 'change') setFailure(null);
        },
      }),
    [subscribe],
  );

  async function saveOutput(output: Output): Promise<void> {
    if (options.confirmSave && !(await options.confirmSave(output))) return;
    await session.write(async (context) => {
      await options.save(context, output);
      await options.draft?.remove(context.db);
    });
    isSavedRef.current = true;
    void closeDraft();
    playSuccessHaptic();
    Keyboard.dismiss();
    options.onSaved(output);
  }

  function showFailure(saveFailure: Failure): void {
    const fieldName = String(saveFailure.params.field);
    if (fieldName in form.getValues()) {
      const error = { type: TRANSLATED_ERROR_TYPE, message: getFailureMessage(saveFailure) };
      form.setError(fieldName as FieldPath<Values>, error, { shouldFocus: true });
    } else {
      // On a small phone, the failure's banner and the keyboard together would cover the form.
      Keyboard.dismiss();
      setFailure(saveFailure);
    }
  }

  const saving = useAction(async () => {
    if (isSavedRef.current) return;
    setFailure(null);
    await form.handleSubmit(saveOutput)();
  }, showFailure);

  usePreventRemove(hasInput, async ({ data }) => {
    // Input that is being saved can no longer be discarded.
    const mayLeave = isSavedRef.current || (!saving.isRunning && (await confirmDiscard()));
    if (!mayLeave) return;
    void closeDraft();
    navigation.dispatch(data.action);
  });

  async function discardRestoredDraft(): Promise<void> {
    if (!(await confirmDiscard())) return;
    form.reset(options.defaultValues);
    setIsRestored(false);
  }

  return {
    form,
    submit: saving.run,
    isSaving: saving.isRunning,
    failure,
    discardRestoredDraft: isRestored ? discardRestoredDraft : undefined,
  };
}
