import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { useAction } from './hooks/useAction';
import { useAdapters } from './hooks/useAdapters';

/** Shares a document as a PDF, or prints it. */
export function DocumentActions({
  title,
  renderHtml,
}: {
  title: string;
  renderHtml: () => Promise<string>;
}): ReactNode {
  const { t } = useTranslation();
  const { documents } = useAdapters();
  const printing = useAction(async () => documents.printHtml(await renderHtml()));
  const sharing = useAction(async () => documents.shareHtmlAsPdf(await renderHtml(), title));

  return (
    <View className="flex-row gap-3">
      <Button
        variant="outline"
        className="flex-1"
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={sharing.run}
        isBusy={sharing.isRunning}
      />
      <Button
        className="flex-1"
        icon="printer-outline"
        label={t('common.print')}
        onPress={printing.run}
        isBusy={printing.isRunning}
      />
    </View>
  );
}
