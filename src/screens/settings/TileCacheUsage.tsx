import {keepPreviousData, useMutation, useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/common/Banner';
import {Button} from '@/components/common/Button';
import {LabelValueRow} from '@/components/common/LabelValueRow';
import {BYTES_PER_MB} from '@/constants/limits';
import {useFormatters} from '@/hooks/useFormatters';
import {useOverlay} from '@/hooks/useOverlay';
import {useServices} from '@/hooks/useServices';
import {getErrorMessage} from '@/i18n/getErrorMessage';
import {clearTileCache, trimTileCache} from '@/services/tileCache/streetTileCache';
import {useSettingsStore} from '@/stores/settingsStore';

/** Shows and clears the street map cache, and trims it when the limit is lowered. */
export function TileCacheUsage(): ReactElement {
  const {t} = useTranslation();
  const context = useServices();
  const {requestConfirmation} = useOverlay();
  const {formatBytes} = useFormatters();
  const maxByteLength = useSettingsStore(state => state.settings.tileCacheMB) * BYTES_PER_MB;
  const {
    data: byteLength,
    error,
    refetch,
  } = useQuery({
    queryKey: ['tileCacheSize', maxByteLength],
    queryFn: () => trimTileCache(context, maxByteLength),
    placeholderData: keepPreviousData,
    // The map changes the cache while this screen is closed.
    gcTime: 0,
  });
  const clearMutation = useMutation({
    mutationFn: () => clearTileCache(context),
    onSettled: () => refetch(),
  });

  async function requestClear(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.clearCacheTitle'),
      message: t('settings.clearCacheMessage'),
      confirmLabel: t('settings.clear'),
      isDestructive: true,
    });
    if (isConfirmed) {
      clearMutation.mutate();
    }
  }

  return (
    <>
      {error && <Banner tone="error" message={getErrorMessage(error, t)} />}
      <LabelValueRow
        label={t('settings.cacheUsage')}
        value={byteLength === undefined ? '…' : formatBytes(byteLength)}
      />
      <Button
        label={t('settings.clearCache')}
        variant="secondary"
        isDisabled={byteLength === 0}
        isLoading={clearMutation.isPending}
        onPress={requestClear}
      />
    </>
  );
}
