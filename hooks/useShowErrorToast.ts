import { useShowToast } from '@/contexts/ToastContext';

import { useErrorTranslation } from './useErrorTranslation';

export function useShowErrorToast(): (error: unknown) => void {
  const showToast = useShowToast();
  const { translateError } = useErrorTranslation();
  return (error) => showToast({ tone: 'error', message: translateError(error) });
}
