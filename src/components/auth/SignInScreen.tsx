import { zodResolver } from '@hookform/resolvers/zod';
import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import { z } from 'zod';

import { phoneNumberField } from '../../../domain/fields';
import type { Failure } from '../../services/api/apiTypes';
import { useAppSelector } from '../../store/store';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FailureBanner } from '../common/FailureBanner';
import { TextField } from '../common/form/TextField';
import { useAction } from '../common/hooks/useAction';
import { useSessionManager } from '../common/hooks/useSession';
import { LanguageChips } from '../common/LanguageChips';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import type { AuthParamList } from './authParamList';

const heroImage = require('../../../assets/hero.png');
const HERO_HEIGHT_RATIO = 0.33;

const signInSchema = z.object({ phone: phoneNumberField });

export function SignInScreen({ navigation }: StackScreenProps<AuthParamList, 'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { authApi } = useSessionManager();
  const endCode = useAppSelector(({ session }) =>
    session.status === 'signedOut' ? session.endCode : undefined,
  );
  const [failure, setFailure] = useState<Failure | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { phone: '' },
  });

  const codeRequest = useAction(async () => {
    setFailure(null);
    await handleSubmit(async ({ phone }) => {
      navigation.navigate('Otp', { phoneNumber: phone, delivery: await authApi.requestOtp(phone) });
    })();
  }, setFailure);

  return (
    <Screen
      footer={
        <>
          <FailureBanner failure={failure} />
          <Button
            variant="accent"
            label={t('auth.sendCode')}
            onPress={codeRequest.run}
            isBusy={codeRequest.isRunning}
          />
        </>
      }
    >
      <View className="mt-4 overflow-hidden rounded-3xl">
        <Image aria-hidden source={heroImage} style={{ width: '100%', height: height * HERO_HEIGHT_RATIO }} />
      </View>
      <View className="my-2 items-center">
        <Text role="heading" variant="display">
          {t('common.appName')}
        </Text>
        <Text color="text-muted" className="text-center">
          {t('auth.tagline')}
        </Text>
      </View>
      {endCode && <Banner tone="warning" message={t(`errors.${endCode}`)} />}
      <TextField
        control={control}
        name="phone"
        kind="phone"
        label={t('auth.phoneLabel')}
        hint={t('auth.phoneHint')}
        prefix="+91"
        inputProps={{ autoComplete: 'tel', returnKeyType: 'send', onSubmitEditing: codeRequest.run }}
      />
      <View className="grow items-center justify-end">
        <LanguageChips />
      </View>
    </Screen>
  );
}
