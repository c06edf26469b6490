import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Form } from '@/hooks/useForm';

import { AppText } from './AppText';
import { ErrorBanner } from './Banner';
import { Button, type ButtonProps } from './Button';

interface SubmitFooterProps extends Pick<ButtonProps, 'label' | 'variant' | 'isDisabled'> {
  form: Pick<Form<object>, 'submit' | 'submitError' | 'isSubmitting' | 'isSubmitBlocked'>;
}

/** A form's submit button, with the reason why the last attempt did not succeed. */
export function SubmitFooter({ form, ...buttonProps }: SubmitFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ErrorBanner error={form.submitError} />
      {form.isSubmitBlocked && (
        <AppText variant="secondary" color="error" align="center">
          {t('common.fixFields')}
        </AppText>
      )}
      <Button {...buttonProps} onPress={form.submit} isLoading={form.isSubmitting} />
    </>
  );
}
