import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';
import type { ItemFormValues } from '@/domain/items/itemForm';
import { buildNameIndex, suggestNames } from '@/domain/items/itemSearch';
import { useCapturedItems } from '@/hooks/capture/useCapturedItems';
import type { Form } from '@/hooks/useForm';

/** The charity or payee, with suggestions from earlier items of the same kind. */
export function NameField({ form }: { form: Form<ItemFormValues> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind } = form.values;
  const { items } = useCapturedItems();
  const nameIndex = useMemo(() => buildNameIndex(items ?? [], kind), [items, kind]);
  const fieldProps = form.getTextFieldProps(kind === 'donation' ? 'charityName' : 'payee');
  const suggestions = suggestNames(nameIndex, fieldProps.value);
  return (
    <View style={styles.field}>
      <TextField {...fieldProps} label={t(`capture.form.names.${kind}`)} autoCapitalize="words" />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map((name) => (
            <Touchable
              key={name}
              aria-label={t('capture.form.useSuggestion', { name })}
              onPress={() => fieldProps.onChangeText(name)}
              style={styles.suggestion}
            >
              <Icon name="history" size={18} />
              <AppText variant="secondary" numberOfLines={1} style={styles.name}>
                {name}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    field: { gap: SPACING.sm },
    suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    suggestion: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.md,
      borderWidth: 1,
      borderColor: colors.skeleton,
      borderRadius: RADIUS.full,
    },
    name: { flexShrink: 1 },
  }),
);
