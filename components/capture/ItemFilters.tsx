import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Select } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { ITEM_KINDS } from '@/domain/items/item';
import type { ItemFilter } from '@/hooks/capture/useItemRows';

const KIND_FILTERS: ItemFilter['kind'][] = ['all', ...ITEM_KINDS];

export function ItemFilters({
  filter,
  onChange,
}: {
  filter: ItemFilter;
  onChange(filter: ItemFilter): void;
}): ReactElement {
  const { t } = useTranslation();
  const setSearchText = (searchText: string): void => onChange({ ...filter, searchText });
  return (
    <>
      <TextField
        label={t('capture.list.search')}
        placeholder={t('capture.list.searchPlaceholder')}
        icon="search"
        autoCorrect={false}
        returnKeyType="search"
        value={filter.searchText}
        onChangeText={setSearchText}
        trailing={
          filter.searchText !== '' && (
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('capture.list.clearSearch')}
              onPress={() => setSearchText('')}
            />
          )
        }
      />
      <Select
        label={t('capture.list.filter')}
        options={KIND_FILTERS.map((value) => ({ value, label: t(`capture.kindPlurals.${value}`) }))}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
    </>
  );
}
