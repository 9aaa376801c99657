import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StockFlow } from '../../../../domain/reports/stockFlow';
import { formatStockKey } from '../../../../domain/stock/stockLine';
import type { StockFlowLine } from '../../../database/repositories/reports/stockReports';
import { formatKg } from '../../../i18n/format';
import { formatNumber } from '../../../i18n/numberFormat';
import { Text } from '../../common/Text';
import { formatStockName } from '../../stock/stockFormat';
import { BarRow, getBarFraction } from '../charts/BarRow';
import { ChartCard } from '../charts/ChartCard';

/** Formats the left side of the stock equation, as in 815 + 300 − 500 − 15. */
function formatFlowSum({ opening, inbound, outbound, adjustments }: StockFlow): string {
  const formatTerm = (sign: string, qtyKg: string): string => `${sign} ${formatNumber(new Big(qtyKg).abs())}`;
  return [
    formatNumber(opening),
    formatTerm('+', inbound),
    formatTerm('−', outbound),
    formatTerm(new Big(adjustments).lt(0) ? '−' : '+', adjustments),
  ].join(' ');
}

interface ClosingStockCardProps {
  lines: StockFlowLine[];
  onSelect: (line: StockFlowLine) => void;
}

export function ClosingStockCard({ lines, onSelect }: ClosingStockCardProps): ReactNode {
  const { t } = useTranslation();
  const closingQuantities = lines.map((line) => line.flow.closing);
  return (
    <ChartCard title={t('reports.stock.byCommodity')}>
      <Text variant="secondary">{t('reports.stock.equation')}</Text>
      {lines.map((line) => (
        <BarRow
          key={formatStockKey(line)}
          label={formatStockName(line)}
          value={formatKg(line.flow.closing)}
          detail={formatFlowSum(line.flow)}
          fraction={getBarFraction(line.flow.closing, closingQuantities)}
          color="accent"
          onPress={() => onSelect(line)}
        />
      ))}
    </ChartCard>
  );
}
