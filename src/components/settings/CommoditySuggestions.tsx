import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { commodities } from '../../database/tables/referenceTables';
import { SuggestionChips } from '../common/form/SuggestionChips';
import { useLocalQuery } from '../common/hooks/useLocalQuery';

const SUGGESTION_COUNT = 8;

/** Offers the names of common Indian commodities that the organisation does not have yet. */
export function CommoditySuggestions({
  typedText,
  onSelect,
}: {
  typedText: string;
  onSelect: (name: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { data: rows } = useLocalQuery(['commodityNames'], (db) =>
    db.select({ name: commodities.name }).from(commodities),
  );
  const existingNames = rows?.map((row) => row.name.toLowerCase());
  const suggestions = Object.values(t('commoditySuggestions', { returnObjects: true }))
    .filter(
      (name) =>
        existingNames?.includes(name.toLowerCase()) === false &&
        name.toLowerCase().includes(typedText.trim().toLowerCase()),
    )
    .slice(0, SUGGESTION_COUNT);
  return <SuggestionChips suggestions={suggestions} typedText={typedText} onSelect={onSelect} />;
}
