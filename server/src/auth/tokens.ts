import { createHash, randomBytes } from 'node:crypto';

import { errors, jwtVerify, SignJWT } from 'jose';

import { DomainError } from '../../../domain/errors';
import type { Role } from '../../../domain/permissions';
import type { Dependencies } from '../dependencies';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const REFRESH_TOKEN_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;
const SIGNING_ALGORITHM = 'HS256';

export interface DeviceIdentity {
  orgId: string;
  memberId: string;
  deviceId: string;
}

interface AccessTokenClaims {
  sub: string;
  org_id: string;
  device_id: string;
}

export function createAccessToken(
  { config, getCurrentTime }: Dependencies,
  identity: DeviceIdentity,
  roles: Role[],
): Promise<string> {
  const issuedAt = Math.floor(getCurrentTime().getTime() / 1000);
  return new SignJWT({ org_id: identity.orgId, device_id: identity.deviceId, roles })
    .setProtectedHeader({ alg: SIGNING_ALGORITHM })
    .setSubject(identity.memberId)
    .setExpirationTime(issuedAt + ACCESS_TOKEN_LIFETIME_SECONDS)
    .sign(Buffer.from(config.AUTH_SECRET));
}

export async function verifyAccessToken(
  { config, getCurrentTime }: Dependencies,
  authorizationHeader: string | undefined,
): Promise<DeviceIdentity> {
  const token = authorizationHeader?.replace(/^Bearer /i, '') ?? '';
  try {
    const { payload } = await jwtVerify<AccessTokenClaims>(token, Buffer.from(config.AUTH_SECRET), {
      algorithms: [SIGNING_ALGORITHM],
      currentDate: getCurrentTime(),
    });
    return { orgId: payload.org_id, memberId: payload.sub, deviceId: payload.device_id };
  } catch (error) {
    throw error instanceof errors.JOSEError ? new DomainError('token_invalid') : error;
  }
}

export function createRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('hex');
}

export function getRefreshTokenExpiry(now: Date): Date {
  return new Date(now.getTime() + REFRESH_TOKEN_LIFETIME_MS);
}
