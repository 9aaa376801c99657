import type { Schemas } from '../../services/api/apiTypes';

export type AuthParamList = {
  SignIn: undefined;
  Otp: { phoneNumber: string; delivery: Schemas['OtpDelivery'] };
};
