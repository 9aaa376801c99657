import { type ReactNode, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { formatStockKey } from '../../../../domain/stock/stockLine';
import { hasStock, type StockBalance } from '../../../database/repositories/stockBalances';
import { formatKg } from '../../../i18n/format';
import { ArtDisc } from '../../common/Art';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { getCommodityArt } from '../../common/commodityArt';
import { TextField } from '../../common/form/TextField';
import { FullScreenModal } from '../../common/FullScreenModal';
import { CollectionPickerPage } from '../../stock/forms/CollectionPickerPage';
import type { CollectionSelection } from '../../stock/forms/useCollectionSelection';
import { formatStockName } from '../../stock/stockFormat';
import { LoadRows } from '../TripLoadSections';
import type { TripFormOutput, TripFormValues } from './tripFormSchema';

/** A narrower row needs its whole width for the quantity and the stock beside it. */
const MIN_WIDTH_FOR_ART = 360;

type TripControl = Control<TripFormValues, unknown, TripFormOutput>;

/** A quantity for each commodity and grade in stock, and for any that the plan still names. */
export function StockLoadFields({
  control,
  balances,
}: {
  control: TripControl;
  balances: StockBalance[];
}): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForArt = width / fontScale >= MIN_WIDTH_FOR_ART;
  const quantities = useWatch({ control, name: 'quantities' });
  const offeredBalances = balances.filter(
    (balance) => hasStock(balance) || quantities[formatStockKey(balance)],
  );
  if (offeredBalances.length === 0) return <Banner tone="neutral" message={t('trips.form.noStock')} />;
  return offeredBalances.map((balance) => (
    <View key={formatStockKey(balance)} className="flex-row gap-3">
      {hasRoomForArt && (
        <View className="pt-6">
          <ArtDisc name={getCommodityArt(balance.icon)} size={50} />
        </View>
      )}
      <TextField
        control={control}
        name={`quantities.${formatStockKey(balance)}`}
        kind="decimal"
        label={formatStockName(balance)}
        suffix={t('trips.form.ofAvailable', { quantity: formatKg(balance.qty_kg) })}
        className="flex-1"
      />
    </View>
  ));
}

interface CollectionLoadFieldProps {
  control: TripControl;
  pointId: string;
  selection: CollectionSelection;
}

/** The chosen collections of a collection point, as a load. */
export function CollectionLoadField({ control, pointId, selection }: CollectionLoadFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'collection_ids' });
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = (): void => setIsOpen(false);
  const count = selection.ids.length;
  return (
    <>
      {count > 0 && (
        <View>
          <LoadRows load={selection.load} iconsByCommodityId={selection.iconsByCommodityId} />
        </View>
      )}
      <Button
        variant="outline"
        icon="format-list-checks"
        label={
          count > 0
            ? `${t('common.change')} · ${t('collections.receiptCount', { count })}`
            : t('trips.form.chooseCollections')
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FullScreenModal onClose={closePicker}>
          <CollectionPickerPage
            title={t('trips.form.chooseCollections')}
            fixedPointId={pointId}
            chosenIds={field.value}
            selection={selection}
            onChange={field.onChange}
            doneLabel={t('common.done')}
            onDone={closePicker}
            onBack={closePicker}
          />
        </FullScreenModal>
      )}
    </>
  );
}
