import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFailureMessage } from '../../i18n/errorMessages';
import { formatDateTime } from '../../i18n/format';
import { convertToFailure } from '../../services/api/ApiError';
import type { Schemas } from '../../services/api/apiTypes';
import { ArtDisc } from '../common/Art';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { useConfirmation } from '../common/ConfirmationProvider';
import { useAction } from '../common/hooks/useAction';
import { useSaveFeedback } from '../common/hooks/useSaveFeedback';
import { useServerQuery } from '../common/hooks/useServerQuery';
import { useMemberSession } from '../common/hooks/useSession';
import { useToday } from '../common/hooks/useToday';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton } from '../common/Skeleton';
import { EmptySection } from '../farms/EmptySection';

type Device = Schemas['Device'];

/** A member's devices with their last sync. It needs the network, and the rest of the page does not wait for it. */
export function DeviceList({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const session = useMemberSession();
  const requestConfirmation = useConfirmation();
  const showSaveFeedback = useSaveFeedback();
  const query = useServerQuery(['devices', memberId], (api) =>
    api.request<Schemas['DeviceList']>({ url: `/members/${memberId}/devices` }),
  );

  const revocation = useAction(async (device: Device) => {
    const isConfirmed = await requestConfirmation({
      title: t('devices.revokeTitle', { shortId: device.agent_short_id }),
      message: t('devices.revokeMessage'),
      confirmLabel: t('devices.revokeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await session.api.request({ method: 'post', url: '/devices/revoke', data: { id: device.id } });
    showSaveFeedback(t('devices.signedOut'));
    await query.refetch();
  });

  function renderTrailing(device: Device): ReactNode {
    if (device.is_current) return <Badge tone="success" label={t('devices.current')} />;
    if (!device.is_signed_in) return <Badge tone="neutral" label={t('devices.signedOut')} />;
    return <Button variant="dangerLink" label={t('devices.revoke')} onPress={() => revocation.run(device)} />;
  }

  return (
    <View>
      <SectionHeader title={t('devices.title')} />
      {query.isPending && <Skeleton shape="row" />}
      {query.isError && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={getFailureMessage(convertToFailure(query.error))}
          trailing={<Button variant="link" label={t('common.retry')} onPress={query.refetch} />}
        />
      )}
      {query.data?.devices.length === 0 && <EmptySection art="mobilePhone" message={t('devices.none')} />}
      {query.data?.devices.map((device) => (
        <ListRow
          key={device.id}
          leading={<ArtDisc name="mobilePhone" />}
          title={t('devices.name', { shortId: device.agent_short_id })}
          excerpt={
            device.last_synced_at
              ? t('sync.lastSynced', { time: formatDateTime(device.last_synced_at, today) })
              : t('sync.neverSynced')
          }
          subtitle={[
            t('devices.signedInAt', { time: formatDateTime(device.created_at, today) }),
            device.app_version && t('profile.version', { version: device.app_version }),
          ]
            .filter(Boolean)
            .join('\n')}
          trailing={renderTrailing(device)}
        />
      ))}
    </View>
  );
}
