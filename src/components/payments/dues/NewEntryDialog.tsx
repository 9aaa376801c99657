import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMainNavigation } from '../../../navigation/routeTypes';
import { Button } from '../../common/Button';
import { Dialog } from '../../common/Dialog';
import { ListRow } from '../../common/ListRow';
import { EntryIcon } from '../EntryIcon';

const kinds = ['payment', 'advance', 'correction'] as const;

/** Starts an entry for any farmer, including one who is in no list because their balance is 0. */
export function NewEntryDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();

  function openForm(kind: (typeof kinds)[number]): void {
    onClose();
    if (kind === 'correction') navigation.navigate('CorrectionForm');
    else navigation.navigate('PaymentForm', { kind });
  }

  return (
    <Dialog
      title={t('payments.newEntry')}
      onClose={onClose}
      actions={<Button variant="outline" label={t('common.cancel')} onPress={onClose} />}
    >
      <View>
        {kinds.map((kind) => (
          <ListRow
            key={kind}
            leading={<EntryIcon kind={kind} />}
            title={t(`payments.kinds.${kind}`)}
            subtitle={t(`payments.kindHints.${kind}`)}
            onPress={() => openForm(kind)}
          />
        ))}
      </View>
    </Dialog>
  );
}
