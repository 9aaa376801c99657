import { createContext, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { useModalDismissal } from './hooks/useModalDismissal';
import { useRequiredContext } from './hooks/useRequiredContext';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message?: string;
  details?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that asks the user a question and resolves with the answer. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext);
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [request, setRequest] = useState<(Confirmation & { resolve: (isConfirmed: boolean) => void }) | null>(
    null,
  );

  const { dismissalProps, dismissModal } = useModalDismissal();

  const requestConfirmation = useCallback<RequestConfirmation>((confirmation) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...confirmation, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    dismissModal(() => {
      request?.resolve(isConfirmed);
      setRequest(null);
    });
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog
          {...dismissalProps}
          title={request.title}
          onClose={() => closeDialog(false)}
          actions={
            <>
              <Button
                variant={request.isDestructive ? 'danger' : 'primary'}
                label={request.confirmLabel}
                onPress={() => closeDialog(true)}
              />
              <Button
                variant="outline"
                label={request.cancelLabel ?? t('common.cancel')}
                onPress={() => closeDialog(false)}
              />
            </>
          }
        >
          {request.message ? <Text color="text-muted">{request.message}</Text> : null}
          {request.details}
        </Dialog>
      )}
    </ConfirmationContext>
  );
}
