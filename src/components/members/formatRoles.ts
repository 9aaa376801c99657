import { t } from 'i18next';

import type { Role } from '../../../domain/permissions';

export function formatRoles(roles: readonly Role[]): string {
  return roles.map((role) => t(`roles.${role}`)).join(', ');
}
