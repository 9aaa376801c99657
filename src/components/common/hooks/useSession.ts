import { createContext } from 'react';

import { hasPermission, type Permission } from '../../../../domain/permissions';
import type { Profile } from '../../../database/repositories/profileRepository';
import type { MemberSession } from '../../../services/session/MemberSession';
import type { SessionManager } from '../../../services/session/SessionManager';
import { useRequiredContext } from './useRequiredContext';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const MemberSessionContext = createContext<MemberSession | null>(null);
export const ProfileContext = createContext<Profile | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext);
}

export function useMemberSession(): MemberSession {
  return useRequiredContext(MemberSessionContext);
}

export function useProfile(): Profile {
  return useRequiredContext(ProfileContext);
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useProfile().member, permission);
}
