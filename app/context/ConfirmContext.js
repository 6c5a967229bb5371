import { createContext, useCallback, useContext, useState } from 'react';
import Dialog from '../components/ui/Dialog.js';

const DEFAULT_OPTIONS = {
  tone: 'danger',
  icon: 'alert-circle-outline',
  confirmLabel: 'Confirm',
  cancelLabel: 'Cancel',
};

const ConfirmContext = createContext(null);

export const ConfirmProvider = ({ children }) => {
  const [request, setRequest] = useState(null);

  const confirm = useCallback(
    (options) =>
      new Promise((resolve) => {
        setRequest({ ...DEFAULT_OPTIONS, ...options, resolve, isVisible: true });
      }),
    [],
  );

  const closeDialog = (isConfirmed) => setRequest({ ...request, isConfirmed, isVisible: false });

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          isVisible={request.isVisible}
          onClose={() => closeDialog(false)}
          onClosed={() => request.resolve(request.isConfirmed)}
          icon={request.icon}
          tone={request.tone}
          title={request.title}
          message={request.message}
          actions={[
            { label: request.cancelLabel, variant: 'secondary', onPress: () => closeDialog(false) },
            {
              label: request.confirmLabel,
              variant: request.tone === 'danger' ? 'danger' : 'primary',
              onPress: () => closeDialog(true),
            },
          ]}
        />
      )}
    </ConfirmContext>
  );
};

/** Returns `confirm(options)`, which resolves to the answer once the dialog has closed. */
export function useConfirm() {
  return useContext(ConfirmContext);
}
