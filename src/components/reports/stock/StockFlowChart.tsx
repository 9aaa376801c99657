import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type StockFlow, type StockFlowTerm, stockFlowTerms } from '../../../../domain/reports/stockFlow';
import { formatKg } from '../../../i18n/format';
import type { ColorName } from '../../../theme';
import { formatSignedKg } from '../../stock/stockFormat';
import { BarRow } from '../charts/BarRow';

const termColors: Record<StockFlowTerm, ColorName> = {
  opening: 'text-muted',
  inbound: 'accent-light',
  outbound: 'info',
  adjustments: 'temperature',
  closing: 'accent',
};

/** Returns the levels between which each term's bar runs. */
function getBarSpans(flow: StockFlow): Record<StockFlowTerm, [number, number]> {
  const opening = Number(flow.opening);
  const afterInbound = opening + Number(flow.inbound);
  const afterOutbound = afterInbound + Number(flow.outbound);
  const closing = Number(flow.closing);
  return {
    opening: [0, opening],
    inbound: [opening, afterInbound],
    outbound: [afterInbound, afterOutbound],
    adjustments: [afterOutbound, closing],
    closing: [0, closing],
  };
}

function formatTermValue(flow: StockFlow, term: StockFlowTerm): string {
  const isChange = term !== 'opening' && term !== 'closing' && !new Big(flow[term]).eq(0);
  return isChange ? formatSignedKg(flow[term]) : formatKg(flow[term]);
}

interface StockFlowChartProps {
  flow: StockFlow;
  selectedTerm?: StockFlowTerm;
  onSelect: (term: StockFlowTerm) => void;
}

/** Opening + in − out ± adjustments = closing, as a waterfall chart. */
export function StockFlowChart({ flow, selectedTerm, onSelect }: StockFlowChartProps): ReactNode {
  const { t } = useTranslation();
  const spans = getBarSpans(flow);
  const levels = Object.values(spans).flat();
  const lowestLevel = Math.min(...levels);
  const levelRange = Math.max(1, Math.max(...levels) - lowestLevel);
  return stockFlowTerms.map((term) => (
    <BarRow
      key={term}
      label={t(`reports.stock.terms.${term}`)}
      value={formatTermValue(flow, term)}
      offset={(Math.min(...spans[term]) - lowestLevel) / levelRange}
      fraction={Math.abs(Number(flow[term])) / levelRange}
      color={termColors[term]}
      isSelected={selectedTerm && term === selectedTerm}
      onPress={() => onSelect(term)}
    />
  ));
}
