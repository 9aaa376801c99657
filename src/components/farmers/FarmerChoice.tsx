import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findRow } from '../../database/rows';
import { farmers } from '../../database/tables/farmers';
import { useMainNavigation } from '../../navigation/routeTypes';
import { Button } from '../common/Button';
import { FullScreenModal } from '../common/FullScreenModal';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { usePermission } from '../common/hooks/useSession';
import { FarmerCard } from './FarmerCard';
import { FarmerSearchPage } from './FarmerSearchPage';

interface FarmerChoiceProps {
  /** '' while none is chosen. */
  farmerId: string;
  onChange: (farmerId: string) => void;
  /** Renders the form. `farmerCard` shows the chosen farmer, with a button to change them. */
  children: (farmerCard: ReactNode) => ReactNode;
}

/** Starts a form with the choice of a farmer, unless it already has one. */
export function FarmerChoice({ farmerId, onChange, children }: FarmerChoiceProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const canAddFarmer = usePermission('manageFarmers');
  const [isChanging, setIsChanging] = useState(false);
  const { data: farmer, isPlaceholderData } = useLocalQuery(
    ['farmer', farmerId],
    (db) => findRow(db, farmers, farmerId),
    { keepsPreviousData: true },
  );
  const closePicker = (): void => setIsChanging(false);
  const pickerProps = {
    title: t('collections.chooseFarmer'),
    autoFocus: true,
    onSelect(selectedFarmerId: string) {
      onChange(selectedFarmerId);
      closePicker();
    },
  };

  if (farmerId === '' || (farmer === null && !isPlaceholderData)) {
    return (
      <FarmerSearchPage
        {...pickerProps}
        onAdd={canAddFarmer ? () => navigation.navigate('FarmerForm') : undefined}
      />
    );
  }
  return children(
    <>
      {farmer && (
        <FarmerCard
          farmer={farmer}
          trailing={<Button variant="link" label={t('common.change')} onPress={() => setIsChanging(true)} />}
        />
      )}
      {isChanging && (
        <FullScreenModal onClose={closePicker}>
          <FarmerSearchPage {...pickerProps} onBack={closePicker} />
        </FullScreenModal>
      )}
    </>,
  );
}
