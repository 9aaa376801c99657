import { type ReactNode, useCallback, useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';

import { estimateDistanceM } from '../../../domain/geometry';
import type {
  observationFormSchema,
  ObservationFormValues,
} from '../../database/repositories/observationDraft';
import type { GpsFix } from '../../device/deviceAdapters';
import { formatDateTime } from '../../i18n/format';
import { useMemberSession } from '../common/hooks/useSession';
import { LocationStamp } from '../common/LocationStamp';
import { LocationStatus } from '../common/LocationStatus';
import { Text } from '../common/Text';

/** After this long, the officer may have left the spot that the observation is about. */
const POSITION_WINDOW_MS = 10 * 60 * 1000;
/** A smaller change is not worth another write of the draft. */
const MIN_CHANGE_M = 5;

function isWithinWindow(observedAt: string | null, now: Date): boolean {
  return observedAt === null || now.getTime() - Date.parse(observedAt) < POSITION_WINDOW_MS;
}

function isWorthStoring(fix: GpsFix, storedFix: GpsFix | null): boolean {
  if (!storedFix) return true;
  return (
    estimateDistanceM(fix, storedFix) > MIN_CHANGE_M ||
    (storedFix.accuracyM ?? 0) - (fix.accuracyM ?? 0) > MIN_CHANGE_M
  );
}

interface ObservationStampProps {
  form: UseFormReturn<ObservationFormValues, unknown, z.output<typeof observationFormSchema>>;
  hasInput: boolean;
}

/** Stamps the form with the time of its first input and the position around then, so that finishing it elsewhere changes neither. */
export function ObservationStamp({
  form: { control, getValues, setValue },
  hasInput,
}: ObservationStampProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useMemberSession();
  const [observedAt, storedFix] = useWatch({ control, name: ['observed_at', 'fix'] });

  useEffect(() => {
    if (hasInput && observedAt === null) setValue('observed_at', clock.getTime().toISOString());
  }, [hasInput, observedAt, clock, setValue]);

  const storeFix = useCallback(
    (fix: GpsFix | null) => {
      const values = getValues();
      if (fix && isWithinWindow(values.observed_at, clock.getTime()) && isWorthStoring(fix, values.fix))
        setValue('fix', fix);
    },
    [clock, getValues, setValue],
  );

  if (observedAt === null || isWithinWindow(observedAt, clock.getTime())) {
    return <LocationStatus explanation={t('observations.locationExplanation')} onFixChange={storeFix} />;
  }
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <LocationStamp
        lat={storedFix?.lat ?? null}
        lng={storedFix?.lng ?? null}
        accuracyM={storedFix?.accuracyM}
      />
      <Text variant="secondary">{formatDateTime(observedAt)}</Text>
    </View>
  );
}
