import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasPermission } from '../../../domain/permissions';
import { useMainNavigation } from '../../navigation/routeTypes';
import { ArtDisc } from '../common/Art';
import { Card } from '../common/Card';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { useProfile } from '../common/hooks/useSession';
import { useToday } from '../common/hooks/useToday';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import type { HomeTile } from './homeTile';
import { homeTiles } from './homeTiles';

/** A wide tile takes a whole row. */
function Tile({ tile, isWide }: { tile: HomeTile; isWide: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const today = useToday();
  const { member } = useProfile();
  const caption = useLocalQuery(['tileCaption', tile.titleKey, today, member], (db) =>
    tile.loadCaption(db, today, member),
  );
  const textClass = isWide ? '' : 'text-center';
  return (
    <Card
      testID="home-tile"
      onPress={() => tile.open(navigation)}
      className={`grow items-center ${isWide ? 'basis-full flex-row gap-4' : 'basis-2/5 gap-1.5'}`}
    >
      <ArtDisc name={tile.art} size={isWide ? 64 : 72} variant="tile" />
      <View className={isWide ? 'flex-1' : 'self-stretch'}>
        <Text variant="strong" className={textClass}>
          {t(tile.titleKey)}
        </Text>
        <Text variant="secondary" className={textClass}>
          {caption.data ?? ' '}
        </Text>
      </View>
      {isWide && <Icon name="chevron-right" color="text-muted" />}
    </Card>
  );
}

export function TileGrid(): ReactNode {
  const { member } = useProfile();
  const tiles = homeTiles.filter((tile) => hasPermission(member, tile.permission));
  return (
    <View className="flex-row flex-wrap gap-3">
      {tiles.map((tile, index) => (
        <Tile key={tile.titleKey} tile={tile} isWide={index === tiles.length - 1 && index % 2 === 0} />
      ))}
    </View>
  );
}
