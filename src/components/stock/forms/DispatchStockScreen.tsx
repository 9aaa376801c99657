import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { negateDecimal } from '../../../../domain/decimal';
import { isUnusualRate } from '../../../../domain/gradeRate';
import { calculateSaleValue } from '../../../../domain/stock/movement';
import { formatStockKey, quantityField, type StockKey } from '../../../../domain/stock/stockLine';
import {
  type DispatchPayload,
  dispatchStockOperation,
  saleFields,
} from '../../../../domain/stock/stockOperations';
import { findRate } from '../../../database/repositories/gradeRateRepository';
import { hasStock } from '../../../database/repositories/stockBalances';
import { dispatchStock } from '../../../database/repositories/stockRepository';
import { formatQuintals, formatRatePerKg, formatRatePerQuintal, joinDetails } from '../../../i18n/format';
import { formatInputNumber, formatRupees } from '../../../i18n/numberFormat';
import { type ScreenProps, useMainNavigation } from '../../../navigation/routeTypes';
import { Button } from '../../common/Button';
import { useConfirmation } from '../../common/ConfirmationProvider';
import { DetailRow } from '../../common/DetailRow';
import { EmptyState } from '../../common/EmptyState';
import { FailureBanner } from '../../common/FailureBanner';
import { SaveFooter } from '../../common/form/SaveFooter';
import { SelectField } from '../../common/form/SelectField';
import { TextField } from '../../common/form/TextField';
import { useCloseAfterSave } from '../../common/form/useCloseAfterSave';
import { useSaveForm } from '../../common/form/useSaveForm';
import { useMemberSession } from '../../common/hooks/useSession';
import { useToday } from '../../common/hooks/useToday';
import { IncompleteDataBanner } from '../../common/IncompleteDataBanner';
import { QueryScreen } from '../../common/QueryScreen';
import { Screen } from '../../common/Screen';
import { BalancePreview } from './BalancePreview';
import { createStockKeyField, findBalance, getDefaultStockKey, getStockOption } from './stockChoice';
import { type StockFormData, useStockFormData } from './useStockFormData';

/** Returns a function that resolves with true unless the user withdraws a sale rate that is far from the grade rate. */
function useSaleRateConfirmation(): (stockKey: StockKey, saleRatePerKg: string | null) => Promise<boolean> {
  const { t } = useTranslation();
  const { database } = useMemberSession();
  const today = useToday();
  const requestConfirmation = useConfirmation();
  return async ({ commodity_id, grade }, saleRatePerKg) => {
    if (saleRatePerKg === null) return true;
    const gradeRate = await database.read((db) => findRate(db, commodity_id, grade, today));
    if (!isUnusualRate(saleRatePerKg, gradeRate?.rate_per_kg)) return true;
    return requestConfirmation({
      title: t('stock.dispatch.unusualRateTitle'),
      message: t('stock.dispatch.unusualRateMessage'),
      details: <DetailRow label={t('fields.sale_rate_per_kg')} value={formatRatePerKg(saleRatePerKg)} />,
      confirmLabel: t('stock.weighing.confirm'),
    });
  };
}

function DispatchForm({
  ids,
  warehouse,
  balances,
  activeBuyers,
  rejectedItem,
}: StockFormData<DispatchPayload>): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const rejected = rejectedItem?.payload;
  const confirmSaleRate = useSaleRateConfirmation();
  const saveForm = useSaveForm({
    schema: z.object({ stock_key: createStockKeyField(balances), qty_kg: quantityField, ...saleFields }),
    defaultValues: {
      stock_key: getDefaultStockKey(rejected, balances.filter(hasStock)),
      qty_kg: formatInputNumber(rejected?.qty_kg),
      buyer_id: activeBuyers.find(({ id }) => id === rejected?.buyer_id)?.id ?? '',
      sale_rate_per_kg: formatInputNumber(rejected?.sale_rate_per_kg),
    },
    confirmSave: (fields) => confirmSaleRate(fields.stock_key, fields.sale_rate_per_kg),
    save: (context, { stock_key, ...fields }) => dispatchStock(context, { ...ids, ...stock_key, ...fields }),
    onSaved: useCloseAfterSave(),
  });
  const { control } = saveForm.form;
  const [stockKey, qtyText, rateText] = useWatch({
    control,
    name: ['stock_key', 'qty_kg', 'sale_rate_per_kg'],
  });
  const qtyKg = quantityField.safeParse(qtyText).data;
  const saleRate = saleFields.sale_rate_per_kg.safeParse(rateText).data;
  const offeredBalances = balances.filter(
    (balance) => hasStock(balance) || formatStockKey(balance) === stockKey,
  );
  const title = t('stock.dispatch.title');

  if (offeredBalances.length === 0) {
    const params = { warehouseId: warehouse.id };
    return (
      <Screen title={title}>
        <EmptyState
          art="sack"
          title={t('stock.empty.title')}
          message={t('stock.empty.message')}
          action={
            warehouse.archived
              ? undefined
              : { label: t('stock.receive.title'), onPress: () => navigation.replace('ReceiveStock', params) }
          }
        >
          <Button
            variant="outline"
            label={t('stock.adjust.title')}
            onPress={() => navigation.replace('AdjustStock', params)}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <>
          <BalancePreview
            balanceKg={findBalance(balances, stockKey)?.qty_kg}
            differenceKg={qtyKg && negateDecimal(qtyKg)}
          />
          <SaveFooter saveForm={saveForm} label={t('stock.dispatch.save')} />
        </>
      }
    >
      <IncompleteDataBanner />
      <FailureBanner title={t('sync.states.rejected')} failure={rejectedItem?.last_error} />
      <SelectField
        control={control}
        name="stock_key"
        label={t('fields.stock_key')}
        options={offeredBalances.map(getStockOption)}
      />
      <TextField
        control={control}
        name="qty_kg"
        kind="decimal"
        label={t('fields.qty_kg')}
        suffix={t('units.kgSymbol')}
        hint={qtyKg && formatQuintals(qtyKg)}
      />
      {activeBuyers.length > 0 && (
        <SelectField
          control={control}
          name="buyer_id"
          label={t('fields.buyer_id')}
          isOptional
          options={[
            { value: '', label: t('stock.dispatch.noBuyer') },
            ...activeBuyers.map(({ id, name, address }) => ({
              value: id,
              label: name,
              subtitle: address ?? undefined,
              art: 'shop' as const,
            })),
          ]}
        />
      )}
      <TextField
        control={control}
        name="sale_rate_per_kg"
        kind="decimal"
        label={t('fields.sale_rate_per_kg')}
        isOptional
        prefix="₹"
        suffix={t('units.per.kg')}
        hint={joinDetails(
          saleRate && formatRatePerQuintal(saleRate),
          saleRate &&
            qtyKg &&
            `${t('stock.dispatch.saleValue')} ${formatRupees(calculateSaleValue(qtyKg, saleRate))}`,
        )}
      />
    </Screen>
  );
}

export function DispatchStockScreen({ route }: ScreenProps<'DispatchStock'>): ReactNode {
  const { t } = useTranslation();
  const query = useStockFormData(dispatchStockOperation, route.params);
  return (
    <QueryScreen title={t('stock.dispatch.title')} skeleton="form" query={query}>
      {(data) => <DispatchForm {...data} />}
    </QueryScreen>
  );
}
