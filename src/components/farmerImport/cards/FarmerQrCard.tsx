import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { formatFarmerCardCode } from '../../../../domain/farmerCard';
import type { Farmer } from '../../../database/tables/farmers';
import { shadows } from '../../../theme';
import { ArtDisc } from '../../common/Art';
import { Badge } from '../../common/Badge';
import { useProfile } from '../../common/hooks/useSession';
import { Text } from '../../common/Text';

export function FarmerQrCard({ farmer }: { farmer: Farmer }): ReactNode {
  const { t } = useTranslation();
  const { organisation } = useProfile();
  return (
    <View className="rounded-2xl border border-border bg-white" style={shadows.card}>
      <View className="flex-row items-center gap-3 rounded-t-2xl bg-accent px-4 py-3">
        <ArtDisc name="wheat" size={40} />
        <Text variant="strong" color="white" className="flex-1">
          {organisation.name}
        </Text>
      </View>
      <View className="items-center gap-1 p-4">
        <View
          accessible
          role="img"
          aria-label={t('farmerCards.qrCodeOf', { name: farmer.name })}
          className="p-3"
        >
          <QRCode value={formatFarmerCardCode(farmer.id)} size={168} />
        </View>
        <Text variant="figure" className="text-center">
          {farmer.name}
        </Text>
        <Text color="text-muted" className="text-center">
          {farmer.village}
        </Text>
        <Badge tone="success" label={farmer.member_code} />
        <Text variant="secondary" className="mt-2 text-center">
          {t('farmerCards.instruction')}
        </Text>
      </View>
    </View>
  );
}
