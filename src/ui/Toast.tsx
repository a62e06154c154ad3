import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';

import { Banner, type BannerAction } from './Banner';

type Toast = { message: string; isError?: boolean; action?: BannerAction };

const SHOWN_MS = { plain: 4500, withAction: 10000, error: 20000 };
const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));
const hideToast = (): void => useToast.setState({ toast: null });

export function showToast(toast: Toast): void {
  useToast.setState({ toast });
}

export function ToastHost(): ReactElement | null {
  const toast = useToast((state) => state.toast);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, SHOWN_MS[toast.isError ? 'error' : toast.action ? 'withAction' : 'plain']);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  const { message, isError, action } = toast;
  const hidingAction = action && { label: action.label, run: () => (hideToast(), action.run()) };
  return (
    <Banner
      testID="toast"
      message={message}
      tone={isError ? 'alarm' : 'plain'}
      icon={isError ? 'error-outline' : 'check'}
      action={hidingAction}
      onDismiss={hideToast}
    />
  );
}
