import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/ui/PasswordField';
import type { TextFieldProps } from '@/components/ui/TextField';

export function NewPasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  return <PasswordField autoComplete="new-password" hint={t('auth.newPasswordHint')} {...props} />;
}
