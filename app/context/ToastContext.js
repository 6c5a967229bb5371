import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from '../components/ui/Toast.js';
import { getErrorMessage } from '../service/apiClient.js';

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext(null);

export const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, { tone = 'success' } = {}) => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast message={toast.message} tone={toast.tone} />}
    </ToastContext>
  );
};

/** Returns `showToast(message, {tone})`. */
export function useToast() {
  return useContext(ToastContext);
}

/** Returns `showErrorToast(error)`, which reports a failed action. */
export function useErrorToast() {
  const showToast = useToast();
  return (error) => showToast(getErrorMessage(error), { tone: 'danger' });
}
