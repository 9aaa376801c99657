export const roles = ['admin', 'field', 'collector', 'warehouse', 'logistics'] as const;
export type Role = (typeof roles)[number];

/**
 * The roles that hold each permission, besides `admin`, which holds all of them.
 * Tiles, actions, the route guard and the server's sync handlers read this table.
 */
const rolesByPermission = {
  manageFarmers: ['field'],
  manageFarms: ['field'],
  assignFarms: [],
  importFarmers: [],
  recordCollections: ['collector'],
  voidAnyCollection: [],
  manageStock: ['warehouse'],
  readStock: ['warehouse', 'logistics'],
  readTrips: ['warehouse', 'logistics'],
  manageTrips: ['logistics'],
  manageSettings: [],
  manageMembers: [],
  reviewRecords: [],
  managePayments: [],
  readReports: [],
  exportRegisters: [],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof rolesByPermission;

export interface Actor {
  id: string;
  roles: readonly Role[];
}

export function hasPermission(actor: Pick<Actor, 'roles'>, permission: Permission): boolean {
  const permittedRoles: Role[] = rolesByPermission[permission];
  return actor.roles.some((role) => role === 'admin' || permittedRoles.includes(role));
}
