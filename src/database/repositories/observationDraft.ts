import type { z } from 'zod';

import type { observationFieldsSchema } from '../../../domain/observation';
import { defineStoredValue } from '../storedValues';

export type ObservationFormValues = z.input<typeof observationFieldsSchema>;

/** The unsaved observation form. Its photos are files that no queued item refers to yet. */
export const observationDraft = defineStoredValue<ObservationFormValues>('observationDraft');
