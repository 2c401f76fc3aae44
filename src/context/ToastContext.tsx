import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';

import { Toast } from '@/components/common/Toast';

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<{ key: number; message: string }>();

  const showToast: ShowToast = (message) => setToast((current) => ({ key: (current?.key ?? 0) + 1, message }));

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.key} message={toast.message} />}
    </ToastContext>
  );
}

/** Confirms an action in passing. A failure that needs an answer belongs beside its control. */
export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor');
  return showToast;
}
