import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { GpsFix } from '../../../device/deviceAdapters';
import { Text } from '../../common/Text';
import { formatAcres, formatHectares } from '../formatArea';
import { AccuracyBadge } from '../LocationControls';

interface AreaSummaryProps {
  label: string;
  /** Absent while the points enclose no definite area. */
  areaHa: string | undefined;
  fix: GpsFix | null;
}

export function AreaSummary({ label, areaHa, fix }: AreaSummaryProps): ReactNode {
  return (
    <View>
      <View className="min-h-6 flex-row items-center justify-between gap-2">
        <Text variant="secondary">{label}</Text>
        <AccuracyBadge fix={fix} />
      </View>
      <View accessible className="flex-row flex-wrap items-baseline gap-x-3">
        <Text variant="display" color={areaHa ? 'text' : 'text-muted'}>
          {areaHa ? formatHectares(areaHa) : '—'}
        </Text>
        {areaHa ? <Text color="text-muted">{formatAcres(areaHa)}</Text> : null}
      </View>
    </View>
  );
}
