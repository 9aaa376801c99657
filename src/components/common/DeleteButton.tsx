import type { ReactNode } from 'react';

import type { WriteContext } from '../../database/writeContext';
import { Button } from './Button';
import { useConfirmation } from './ConfirmationProvider';
import { useAction } from './hooks/useAction';
import { useMemberSession } from './hooks/useSession';

interface DeleteButtonProps {
  label: string;
  question: string;
  consequence: string;
  deleteRow: (context: WriteContext) => Promise<void>;
  onDeleted: () => void;
}

export function DeleteButton({
  label,
  question,
  consequence,
  deleteRow,
  onDeleted,
}: DeleteButtonProps): ReactNode {
  const session = useMemberSession();
  const requestConfirmation = useConfirmation();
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
    onDeleted();
  });
  return <Button variant="dangerLink" icon="trash-can-outline" label={label} onPress={deletion.run} />;
}
