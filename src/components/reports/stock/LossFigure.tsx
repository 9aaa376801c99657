import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getIntakeLoss,
  getTransitLoss,
  type LossFilter,
} from '../../../database/repositories/reports/lossReports';
import { formatKg } from '../../../i18n/format';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { FigureCard } from '../FigureCard';
import { QueryContent } from '../QueryContent';
import { formatLossPercent } from '../reportFormat';

const lossReaders = { intake: getIntakeLoss, transit: getTransitLoss };

interface LossFigureProps {
  stage: keyof typeof lossReaders;
  filter: LossFilter;
  onPress?: () => void;
}

export function LossFigure({ stage, filter, onPress }: LossFigureProps): ReactNode {
  const { t } = useTranslation();
  const query = useLocalQuery(['weighingLoss', stage, filter], (db) => lossReaders[stage](db, filter));
  return (
    <QueryContent query={query} skeleton="row">
      {(loss) => {
        const share = {
          percent: formatLossPercent(loss),
          weight: formatKg(loss.recordedKg),
        };
        const captionLines = [
          new Big(loss.recordedKg).gt(0)
            ? t(`reports.losses.${stage}.share`, share)
            : t(`reports.losses.${stage}.nothing`),
          new Big(loss.excessKg).gt(0) && t('reports.losses.excess', { weight: formatKg(loss.excessKg) }),
        ];
        return (
          <FigureCard
            label={t(`reports.losses.${stage}.title`)}
            value={formatKg(loss.shortageKg)}
            color={new Big(loss.shortageKg).gt(0) ? 'danger' : 'text'}
            caption={captionLines.filter(Boolean).join('\n')}
            onPress={onPress}
          />
        );
      }}
    </QueryContent>
  );
}
