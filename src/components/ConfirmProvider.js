import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';

const ConfirmContext = createContext(null);

export function ConfirmProvider({ children }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback(
    options => new Promise(resolve => setRequest({ ...options, resolve })),
    [],
  );
  const resolveRequest = isConfirmed => {
    setRequest(null);
    request.resolve(isConfirmed);
  };
  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request ? (
        <Sheet
          title={request.title}
          message={request.message}
          onClose={() => resolveRequest(false)}
          footer={
            <>
              {request.confirmLabel ? (
                <Button
                  label={request.confirmLabel}
                  variant={request.isDestructive ? 'danger' : 'primary'}
                  onPress={() => resolveRequest(true)}
                />
              ) : null}
              <Button
                label={request.cancelLabel ?? t('common.cancel')}
                variant="secondary"
                onPress={() => resolveRequest(false)}
              />
            </>
          }
        />
      ) : null}
    </ConfirmContext>
  );
}

/**
 * Returns `requestConfirmation({title, message, confirmLabel, cancelLabel, isDestructive})`, which
 * resolves to true if the fitter confirms. Without `confirmLabel` the sheet only informs.
 */
export function useConfirmation() {
  return useContext(ConfirmContext);
}
