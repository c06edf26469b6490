import { useTranslation } from 'react-i18next';

import { AppError } from '@/services/appError';

interface ErrorTranslation {
  /** Returns the user-facing text of a validation or API error code. */
  translateErrorCode(code: string): string;
  /** Returns the user-facing text of any thrown value. */
  translateError(error: unknown): string;
}

export function useErrorTranslation(): ErrorTranslation {
  const { t } = useTranslation();

  function translateErrorCode(code: string): string {
    return t(`errors.${code}`, { defaultValue: t('errors.internal') });
  }

  return {
    translateErrorCode,
    translateError: (error) =>
      translateErrorCode(error instanceof AppError ? error.code : 'internal'),
  };
}
