import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Option } from '@/components/ui/option';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/contexts/ThemeContext';

export interface Choice<Value> extends Option<Value> {
  description: string;
}

interface ChoiceCardsProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** Radio buttons with two lines of text. They share a row where their text fits. */
export function ChoiceCards<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceCardsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${choice.label}, ${choice.description}`}
            onPress={() => onChange(choice.value)}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <Icon
              name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
              size={20}
              color={isSelected ? 'primary' : 'textSecondary'}
            />
            <View style={styles.text}>
              <AppText variant="label">{choice.label}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {choice.description}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    card: {
      flexGrow: 1,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderWidth: 1,
      borderColor: colors.skeleton,
      borderRadius: RADIUS.button,
    },
    selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
    text: { flexShrink: 1 },
  }),
);
