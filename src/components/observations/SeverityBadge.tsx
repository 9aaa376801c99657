import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_SEVERE_SEVERITY } from '../../../domain/observation';
import { Badge } from '../common/Badge';
import type { Tone } from '../common/tones';

function getSeverityTone(severity: number): Tone {
  if (severity >= MIN_SEVERE_SEVERITY) return 'danger';
  return severity === MIN_SEVERE_SEVERITY - 1 ? 'warning' : 'neutral';
}

export function SeverityBadge({ severity }: { severity: number }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={getSeverityTone(severity)} label={t('observations.severity', { severity })} />;
}
