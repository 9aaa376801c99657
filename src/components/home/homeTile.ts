import type { ParseKeys } from 'i18next';

import type { Actor, Permission } from '../../../domain/permissions';
import type { Db } from '../../database/LocalDatabase';
import type { MainNavigation } from '../../navigation/routeTypes';
import type { ArtName } from '../common/Art';

export interface HomeTile {
  titleKey: ParseKeys;
  art: ArtName;
  permission: Permission;
  open: (navigation: MainNavigation) => void;
  /** Reads the line under the title. It must stay fast however many records there are. */
  loadCaption: (db: Db, today: string, member: Actor) => Promise<string>;
}
