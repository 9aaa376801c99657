import { z } from 'zod';

import { observationFieldsSchema } from '../../../domain/observation';
import type { GpsFix } from '../../device/deviceAdapters';
import { defineStoredValue } from '../storedValues';

export const observationFormSchema = observationFieldsSchema.extend({
  /** null until the first input. */
  observed_at: z.string().nullable(),
  fix: z.custom<GpsFix>().nullable(),
});
export type ObservationFormValues = z.input<typeof observationFormSchema>;

/** The unsaved observation form. Its photos are files that no queued item refers to yet. */
export const observationDraft = defineStoredValue<ObservationFormValues>('observationDraft');
