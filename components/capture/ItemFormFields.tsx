import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/ui/AmountField';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { OptionGrid } from '@/components/ui/OptionGrid';
import { Panel } from '@/components/ui/Panel';
import { TextField } from '@/components/ui/TextField';
import { CATEGORIES_BY_KIND } from '@/domain/items/categories';
import { MIN_ITEM_DATE } from '@/domain/items/item';
import type { ItemFormValues } from '@/domain/items/itemForm';
import type { Form } from '@/hooks/useForm';
import { useToday } from '@/hooks/useToday';

import { ICONS_BY_CATEGORY } from './itemAppearance';

export function ItemFormFields({ form }: { form: Form<ItemFormValues> }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { kind, date, category } = form.values;
  const categoryOptions = CATEGORIES_BY_KIND[kind].map((value) => ({
    value,
    label: t(`capture.categories.${value}`),
    icon: ICONS_BY_CATEGORY[value],
  }));

  return (
    <Panel>
      <AmountField
        {...form.getTextFieldProps('amount')}
        label={t(kind === 'donation' ? 'capture.form.amount' : 'capture.form.optionalAmount')}
      />
      <TextField
        {...form.getTextFieldProps(kind === 'donation' ? 'charityName' : 'payee')}
        label={t(`capture.form.names.${kind}`)}
        autoCapitalize="words"
      />
      <DateField
        label={t('capture.form.date')}
        value={date}
        minimumDate={MIN_ITEM_DATE}
        maximumDate={today}
        onChange={(value) => form.setValue('date', value)}
      />
      <Field label={t('capture.form.category')}>
        <OptionGrid
          label={t('capture.form.category')}
          options={categoryOptions}
          value={category}
          onChange={(value) => form.setValue('category', value)}
        />
      </Field>
      <TextField {...form.getTextFieldProps('note')} label={t('capture.form.note')} multiline />
    </Panel>
  );
}
