import { type ReactNode, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArtDisc } from './Art';
import { Banner } from './Banner';
import { Button } from './Button';
import { TextField } from './form/TextField';
import { useAction } from './hooks/useAction';
import { useAdapters } from './hooks/useAdapters';
import { useSystemPermission } from './hooks/useSystemPermission';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { Text } from './Text';

/** A code that stays in view counts once. It counts again after it has been out of view for this long. */
const REPEAT_INTERVAL_MS = 2000;
const CODE_MAX_LENGTH = 200;

export interface ScanResult {
  tone: 'success' | 'warning' | 'danger';
  message: string;
}

function Viewfinder({
  explanation,
  onScan,
}: {
  explanation: string;
  onScan: (text: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { qrScanner, openSystemSettings } = useAdapters();
  const permission = useSystemPermission(qrScanner.getPermission, qrScanner.requestPermission);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const status = hasFailed ? 'unavailable' : permission.status;

  if (status === 'granted' || status === undefined) {
    return (
      <View className="min-h-64 grow overflow-hidden rounded-2xl bg-tab-bar-background">
        {status === 'granted' && (
          <qrScanner.Preview isTorchOn={isTorchOn} onScan={onScan} onUnavailable={() => setHasFailed(true)} />
        )}
        <View className="absolute inset-0 items-center justify-center" style={{ pointerEvents: 'none' }}>
          <View className="h-44 w-44 rounded-3xl border-4 border-white" />
        </View>
        <View className="absolute bottom-3 right-3">
          <IconButton
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={isTorchOn ? t('scanner.torchOff') : t('scanner.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    );
  }
  return (
    <View className="grow items-center justify-center gap-2 rounded-2xl border border-border-strong p-5">
      <ArtDisc name="camera" size={88} variant="state" />
      <Text role="heading" variant="title" className="text-center">
        {t(`scanner.${status}`)}
      </Text>
      <Text color="text-muted" className="text-center">
        {status === 'requestable' ? explanation : t('scanner.typeInstead')}
      </Text>
      {status === 'requestable' && (
        <Button className="mt-2 self-stretch" label={t('scanner.allow')} onPress={permission.request} />
      )}
      {status === 'blocked' && (
        <Button
          variant="outline"
          className="mt-2 self-stretch"
          label={t('common.openSettings')}
          onPress={openSystemSettings}
        />
      )}
    </View>
  );
}

interface QrScannerPageProps {
  title: string;
  /** Why the app asks for the camera, shown before the system prompt. */
  explanation: string;
  /** The label of the field in which the code can be typed. */
  codeLabel: string;
  /** Receives a scanned or typed code. A result is shown on the page, which keeps scanning. */
  onCode: (text: string) => Promise<ScanResult | undefined>;
  onClose: () => void;
  footer?: ReactNode;
}

/** Scans QR codes, or takes them typed when there is no camera. Mount it in a `FullScreenModal`. */
export function QrScannerPage({
  title,
  explanation,
  codeLabel,
  onCode,
  onClose,
  footer,
}: QrScannerPageProps): ReactNode {
  const { t } = useTranslation();
  const { playSuccessHaptic } = useAdapters();
  const { control, getValues, reset } = useForm({ defaultValues: { code: '' } });
  const [result, setResult] = useState<ScanResult>();
  const lastSeenTimesRef = useRef(new Map<string, number>());

  const lookup = useAction(async (text: string) => {
    const nextResult = await onCode(text.slice(0, CODE_MAX_LENGTH));
    setResult(nextResult);
    if (nextResult && nextResult.tone !== 'success') return;
    playSuccessHaptic();
    reset();
  });

  function handleScan(text: string): void {
    const lastSeenTime = lastSeenTimesRef.current.get(text) ?? 0;
    lastSeenTimesRef.current.set(text, Date.now());
    if (Date.now() - lastSeenTime > REPEAT_INTERVAL_MS) void lookup.run(text);
  }

  function submitTypedCode(): void {
    if (getValues('code').trim() !== '') void lookup.run(getValues('code'));
  }

  return (
    <Screen title={title} onBack={onClose} footer={footer}>
      <Viewfinder explanation={explanation} onScan={handleScan} />
      {result && <Banner {...result} />}
      <View className="flex-row items-end gap-2">
        <TextField
          control={control}
          name="code"
          kind="code"
          label={codeLabel}
          className="flex-1"
          inputProps={{
            maxLength: CODE_MAX_LENGTH,
            returnKeyType: 'search',
            onSubmitEditing: submitTypedCode,
          }}
        />
        <IconButton icon="magnify" label={t('scanner.find')} onPress={submitTypedCode} />
      </View>
    </Screen>
  );
}
