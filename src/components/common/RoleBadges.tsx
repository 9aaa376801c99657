import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '../../../domain/permissions';
import { Badge } from './Badge';

export function RoleBadges({ roles }: { roles: readonly Role[] }): ReactNode {
  const { t } = useTranslation();
  return roles.map((role) => <Badge key={role} label={t(`roles.${role}`)} tone="info" />);
}
