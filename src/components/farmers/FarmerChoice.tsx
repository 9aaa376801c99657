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
import { FarmerCardScanner } from './FarmerCardScanner';
import { FarmerSearchPage } from './FarmerSearchPage';

interface FarmerPickerProps {
  onSelect: (farmerId: string) => void;
  onAdd?: () => void;
  onBack?: () => void;
}

export function FarmerPicker(props: FarmerPickerProps): ReactNode {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const closeScanner = (): void => setIsScanning(false);
  function selectScannedFarmer(farmerId: string): void {
    closeScanner();
    props.onSelect(farmerId);
  }
  return (
    <>
      <FarmerSearchPage
        {...props}
        title={t('collections.chooseFarmer')}
        action={{ icon: 'qrcode-scan', label: t('farmers.scan.title'), onPress: () => setIsScanning(true) }}
        autoFocus
      />
      {isScanning && <FarmerCardScanner onSelect={selectScannedFarmer} onClose={closeScanner} />}
    </>
  );
}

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
  function selectFarmer(selectedFarmerId: string): void {
    onChange(selectedFarmerId);
    closePicker();
  }

  if (farmerId === '' || (farmer === null && !isPlaceholderData)) {
    return (
      <FarmerPicker
        onSelect={selectFarmer}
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
          <FarmerPicker onSelect={selectFarmer} onBack={closePicker} />
        </FullScreenModal>
      )}
    </>,
  );
}
