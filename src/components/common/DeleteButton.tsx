import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WriteContext } from '../../database/writeContext';
import { ActionTile } from './ActionTile';
import { Button } from './Button';
import { useConfirmation } from './ConfirmationProvider';
import { useAction } from './hooks/useAction';
import { useSaveFeedback } from './hooks/useSaveFeedback';
import { useMemberSession } from './hooks/useSession';

interface DeleteButtonProps {
  label: string;
  question: string;
  consequence: string;
  deleteRow: (context: WriteContext) => Promise<void>;
  onDeleted: () => void;
  /** For a row of `ActionTile`s. */
  isTile?: boolean;
}

export function DeleteButton({
  label,
  question,
  consequence,
  deleteRow,
  onDeleted,
  isTile = false,
}: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const session = useMemberSession();
  const requestConfirmation = useConfirmation();
  const showSaveFeedback = useSaveFeedback();

  const deletion = useAction(async () => {
    if (
      !(await requestConfirmation({
        title: question,
        message: consequence,
        confirmLabel: label,
        isDestructive: true,
      }))
    )
      return;
    await session.write(deleteRow);
    showSaveFeedback(t('common.deleted'));
    onDeleted();
  });
  const props = { icon: 'trash-can-outline', label, onPress: deletion.run } as const;
  return isTile ? <ActionTile variant="danger" {...props} /> : <Button variant="dangerLink" {...props} />;
}
