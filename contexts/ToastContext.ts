import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastContent {
  tone: 'success' | 'error';
  message: string;
}

export const ToastContext = createContext<((toast: ToastContent) => void) | null>(null);

export function useShowToast(): (toast: ToastContent) => void {
  return useRequiredContext(ToastContext, 'ToastContext');
}
