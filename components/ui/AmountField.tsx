import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

/** Keeps the text as typed. `parseAmountCents` reads it. */
export function AmountField(props: TextFieldProps): ReactElement {
  // On iOS, returnKeyType adds a Done bar above the decimal keypad, which has no return key.
  return (
    <TextField
      icon="attach-money"
      inputMode="decimal"
      returnKeyType="done"
      placeholder="0.00"
      {...props}
    />
  );
}
