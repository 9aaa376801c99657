import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { View } from 'react-native';
import { type ExportName, MAX_EXPORT_ROW_COUNT } from '../../../domain/exports';
import { formatNumber } from '../../i18n/numberFormat';
import { ArtDisc, type ArtName } from '../common/Art';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

const exportArt: Record<ExportName, ArtName> = {
  farmers: 'farmer',
  collections: 'scale',
  ledger: 'scroll',
  dues: 'moneyBag',
  stock: 'warehouse',
  trips: 'truck',
  farms: 'map',
};

interface ExportRowProps {
  name: ExportName;
  rowCount: number;
  onShare: (name: ExportName) => void;
}

/** An export that is empty or over the row limit says so, and cannot be pressed. */
export function ExportRow({ name, rowCount, onShare }: ExportRowProps): ReactNode {
  const { t } = useTranslation();
  const rowProps = {
    leading: <ArtDisc name={exportArt[name]} />,
    title: t(`exports.files.${name}.title`),
    subtitle: t(`exports.files.${name}.description`),
  };

  if (rowCount === 0) {
    return <ListRow {...rowProps} trailing={<Badge tone="neutral" label={t('exports.noRows')} />} />;
  }
  if (rowCount > MAX_EXPORT_ROW_COUNT) {
    return <ListRow {...rowProps} trailing={<Badge tone="warning" label={t('exports.tooLarge')} />} />;
  }
  const countText = t(name === 'farms' ? 'exports.farmCount' : 'exports.rowCount', {
    count: rowCount,
    formattedCount: formatNumber(rowCount),
  });
  return (
    <ListRow
      {...rowProps}
      trailing={
        <View className="items-end">
          <Icon name="share-variant-outline" color="accent" />
          <Text variant="secondary">{countText}</Text>
        </View>
      }
      onPress={() => onShare(name)}
    />
  );
}
