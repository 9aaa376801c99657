import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getBusinessDate } from '../../../domain/date';
import { useAppSelector } from '../../store/store';
import { Art } from '../common/Art';
import { Card } from '../common/Card';
import { useMemberSession } from '../common/hooks/useSession';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { ForecastChart, PLOT_HEIGHT } from './ForecastChart';
import { getWeatherArtName } from './forecastSummary';
import { useForecast } from './useForecast';
import { describeNextRain, formatTemperature } from './weatherFormat';

interface WeatherCardProps {
  lat: number;
  lng: number;
}

function WeatherSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('weather.loading')} className="opacity-50">
      <View className="h-12 flex-row items-center gap-3">
        <View className="h-12 w-12 rounded-full bg-border-strong" />
        <View className="h-7 w-12 rounded-lg bg-border-strong" />
        <View className="flex-1 items-end gap-2">
          <View className="h-4 w-3/5 rounded-full bg-border-strong" />
          <View className="h-3 w-4/5 rounded-full bg-border-strong" />
        </View>
      </View>
      <View className="mt-1 rounded-xl bg-border-strong" style={{ height: PLOT_HEIGHT }} />
    </View>
  );
}

interface WeatherUnavailableProps {
  reason: 'offline' | 'noForecast' | 'failed';
  onRetry?: () => void;
}

function WeatherUnavailable({ reason, onRetry }: WeatherUnavailableProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-12 w-12 items-center justify-center rounded-full bg-input-background">
        <Icon name="cloud-off-outline" size={26} color="text-muted" />
      </View>
      <View className="flex-1">
        <Text variant="strong">{t('errors.weather_unavailable')}</Text>
        <Text variant="secondary">{t(`weather.unavailable.${reason}`)}</Text>
      </View>
      {onRetry && <IconButton icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}

function Forecast({ lat, lng }: WeatherCardProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useMemberSession();
  const { data: result, isFetching, refetch } = useForecast(lat, lng);
  if (!result || (result.status === 'failed' && isFetching)) return <WeatherSkeleton />;
  if (result.status === 'failed')
    return <WeatherUnavailable reason="failed" onRetry={() => void refetch()} />;
  const hours = result.status === 'loaded' ? result.hours : [];
  if (!hours[0]) return <WeatherUnavailable reason="noForecast" />;

  const now = clock.getTime();
  const temperature = formatTemperature(hours[0].temp_c);
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <Art name={getWeatherArtName(hours, now)} size={48} />
        <Text variant="display" aria-label={t('weather.currentTemperature', { temperature })}>
          {temperature}
        </Text>
        <View className="flex-1">
          <Text role="heading" variant="strong" className="text-right">
            {t('weather.title', { hourCount: hours.length })}
          </Text>
          <Text variant="secondary" className="text-right">
            {describeNextRain(hours, getBusinessDate(now))}
          </Text>
        </View>
      </View>
      <ForecastChart hours={hours} />
    </View>
  );
}

/** The forecast for a position. It loads on its own, so the screen around it never waits. */
export function WeatherCard({ lat, lng }: WeatherCardProps): ReactNode {
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  return <Card>{isOnline ? <Forecast lat={lat} lng={lng} /> : <WeatherUnavailable reason="offline" />}</Card>;
}
