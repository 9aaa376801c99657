import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OTP_LENGTH } from '../../../domain/auth';
import { formatPhoneNumber } from '../../i18n/numberFormat';
import type { Failure } from '../../services/api/apiTypes';
import { ArtDisc } from '../common/Art';
import { Button } from '../common/Button';
import { FailureBanner } from '../common/FailureBanner';
import { useAction } from '../common/hooks/useAction';
import { useSessionManager } from '../common/hooks/useSession';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { showToast } from '../common/ToastHost';
import type { AuthParamList } from './authParamList';
import { OtpInput } from './OtpInput';
import { useCountdown } from './useCountdown';

/** After these the typed code is useless. After a network failure it is kept for a retry. */
const CODE_REFUSALS: Failure['code'][] = ['otp_incorrect', 'otp_expired', 'otp_attempts_exhausted'];

export function OtpScreen({ route }: StackScreenProps<AuthParamList, 'Otp'>): ReactNode {
  const { phoneNumber, delivery } = route.params;
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<Failure | null>(null);
  const [remainingSeconds, restartCountdown] = useCountdown(delivery.resend_after_seconds);

  const verification = useAction(
    (completeCode: string) => {
      setFailure(null);
      return sessionManager.signIn(phoneNumber, completeCode);
    },
    (newFailure) => {
      setFailure(newFailure);
      if (CODE_REFUSALS.includes(newFailure.code)) setCode('');
    },
  );

  const resend = useAction(async () => {
    setFailure(null);
    restartCountdown((await sessionManager.authApi.requestOtp(phoneNumber)).resend_after_seconds);
    setCode('');
    showToast('success', t('auth.codeResent'));
  }, setFailure);

  function handleCodeChange(newCode: string): void {
    setCode(newCode);
    if (newCode.length === OTP_LENGTH && newCode !== code) void verification.run(newCode);
  }

  return (
    <Screen
      title={t('auth.otpTitle')}
      footer={
        <>
          <FailureBanner failure={failure} />
          <Button
            variant="accent"
            label={t('auth.verify')}
            onPress={() => verification.run(code)}
            isBusy={verification.isRunning}
            isDisabled={code.length < OTP_LENGTH}
          />
        </>
      }
    >
      <View className="items-center gap-1 py-4">
        <ArtDisc name="envelope" size={112} variant="state" />
        <Text color="text-muted" className="mt-3 text-center">
          {t(`auth.codeSent.${delivery.channel}`)}
        </Text>
        <Text variant="title">{formatPhoneNumber(phoneNumber)}</Text>
      </View>
      <OtpInput
        label={t('auth.codeLabel')}
        value={code}
        hasError={code === '' && failure !== null && CODE_REFUSALS.includes(failure.code)}
        onChange={handleCodeChange}
      />
      {remainingSeconds > 0 ? (
        <Text color="text-muted" className="py-3 text-center">
          {t('auth.resendIn', { seconds: remainingSeconds })}
        </Text>
      ) : (
        <Button variant="link" label={t('auth.resend')} onPress={resend.run} isBusy={resend.isRunning} />
      )}
    </Screen>
  );
}
