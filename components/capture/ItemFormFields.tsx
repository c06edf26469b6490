import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/components/ui/AmountField';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { OptionGrid } from '@/components/ui/OptionGrid';
import { Panel } from '@/components/ui/Panel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { getYear } from '@/domain/calendarDate';
import { CATEGORIES_BY_KIND } from '@/domain/items/categories';
import { requiresAcknowledgment } from '@/domain/items/donationRecords';
import { MIN_ITEM_DATE } from '@/domain/items/item';
import { type ItemFormValues, toItemContent } from '@/domain/items/itemForm';
import { listSelectableTaxYears } from '@/domain/items/taxYear';
import type { Form } from '@/hooks/useForm';
import { useToday } from '@/hooks/useToday';

import { ICONS_BY_CATEGORY } from './itemAppearance';
import { NameField } from './NameField';

export function ItemFormFields({ form }: { form: Form<ItemFormValues> }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { kind, date, category, selectedTaxYear, hasAcknowledgment } = form.values;
  const content = toItemContent(form.values);
  const { taxYear } = content;
  const isPreviousYearDefault = selectedTaxYear === null && taxYear < getYear(date);
  const categoryOptions = CATEGORIES_BY_KIND[kind].map((value) => ({
    value,
    label: t(`capture.categories.${value}`),
    icon: ICONS_BY_CATEGORY[value],
  }));
  const taxYearOptions = listSelectableTaxYears(getYear(today), taxYear).map((value) => ({
    value,
    label: String(value),
  }));

  return (
    <Panel>
      <AmountField
        {...form.getTextFieldProps('amount')}
        label={t(kind === 'donation' ? 'capture.form.amount' : 'capture.form.optionalAmount')}
      />
      <NameField form={form} />
      {requiresAcknowledgment(content) && (
        <Field label={t('capture.acknowledgment.question')} hint={t('capture.acknowledgment.rule')}>
          <SegmentedControl
            label={t('capture.acknowledgment.question')}
            options={[
              { value: 'received', label: t('capture.acknowledgment.confirm') },
              { value: 'missing', label: t('capture.acknowledgment.notYet') },
            ]}
            value={hasAcknowledgment ? 'received' : 'missing'}
            onChange={(value) => form.setValue('hasAcknowledgment', value === 'received')}
          />
        </Field>
      )}
      <DateField
        label={t('capture.form.date')}
        value={date}
        minimumDate={MIN_ITEM_DATE}
        // An item captured in a time zone further east can be dated tomorrow.
        maximumDate={date > today ? date : today}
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
      <SelectField
        label={t('capture.form.taxYear')}
        hint={isPreviousYearDefault ? t('capture.form.previousYearHint', { taxYear }) : undefined}
        options={taxYearOptions}
        value={taxYear}
        onChange={(value) => form.setValue('selectedTaxYear', value)}
      />
      <TextField {...form.getTextFieldProps('note')} label={t('capture.form.note')} multiline />
    </Panel>
  );
}
