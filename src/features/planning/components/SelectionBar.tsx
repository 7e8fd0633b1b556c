import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Assignment } from '../../../services/api';
import { Button, FormFooter, IconButton } from '../../../shared/components';
import { colors, spacing } from '../../../theme';
import type { Selection } from '../hooks/useSelection';

interface Props {
  selection: Selection;
  /** A further button for the selected assignments. */
  children?: ReactNode;
  /** Keeps the buttons clear of the tab bar's raised button. */
  isAboveTabBar?: boolean;
  onMove(assignments: Assignment[]): void;
}

/** The actions of selection mode. Renders nothing outside it. */
export function SelectionBar({
  selection,
  children,
  isAboveTabBar,
  onMove,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!selection.selected) {
    return null;
  }
  const assignments = [...selection.selected.values()];
  return (
    <View style={isAboveTabBar && styles.aboveTabBar}>
      <FormFooter>
        <IconButton
          variant="neutral"
          icon="close"
          label={t('planning.selection.stop')}
          onPress={selection.clearSelection}
        />
        {children}
        <Button
          label={t('planning.selection.move', { count: assignments.length })}
          disabled={assignments.length === 0}
          onPress={() => onMove(assignments)}
          stretch
        />
      </FormFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  aboveTabBar: { paddingBottom: spacing.sm, backgroundColor: colors.card },
});
