import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listCollectableSeasons } from '../../../database/repositories/seasonRepository';
import type { Commodity } from '../../../database/tables/referenceTables';
import { SelectField } from '../../common/form/SelectField';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { useToday } from '../../common/hooks/useToday';
import { getSeasonOptions } from '../../seasons/seasonText';
import type { CollectionForm } from './collectionFormSchema';

/** Offers the farmer's seasons, if there are any. A choice is cleared when the farmer or commodity rules it out. */
export function SeasonField({
  form,
  commodities,
}: {
  form: CollectionForm;
  commodities: Commodity[];
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { control, setValue } = form;
  const [farmerId, commodityId, seasonId] = useWatch({
    control,
    name: ['farmer_id', 'commodity_id', 'season_id'],
  });
  const { data } = useLocalQuery(['collectableSeasons', farmerId, today], (db) =>
    listCollectableSeasons(db, farmerId, today),
  );

  // A crop is free text, so only a season that names another commodity is left out.
  const otherNames = commodities
    .filter(({ id }) => commodityId !== '' && id !== commodityId)
    .map(({ name }) => name.toLowerCase());
  const seasons = data?.filter((season) => !otherNames.includes(season.crop.toLowerCase()));
  const isRuledOut = seasonId !== '' && seasons?.every((season) => season.id !== seasonId);
  useEffect(() => {
    if (isRuledOut) setValue('season_id', '');
  }, [isRuledOut, setValue]);

  if (!seasons?.length) return null;
  return (
    <SelectField
      control={control}
      name="season_id"
      label={t('fields.season_id')}
      isOptional
      options={getSeasonOptions(seasons)}
    />
  );
}
