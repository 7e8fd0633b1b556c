import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, spacing } from '../../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A flat bordered card that draws a divider between its children. */
export function Card({ children, style }: CardProps): ReactElement {
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <View key={(child as ReactElement).key} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </View>
  );
}

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card, for virtualized lists that render each row separately. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps): ReactElement {
  return (
    <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      {children}
    </View>
  );
}

interface SectionTitleProps {
  icon: IconName;
  title: string;
}

export function SectionTitle({ icon, title }: SectionTitleProps): ReactElement {
  return (
    <View style={styles.sectionTitle}>
      <Icon name={icon} size="iconSmall" color={colors.brand} />
      <AppText role="heading" variant="overline" stretch>
        {title}
      </AppText>
    </View>
  );
}

export function TitledSection({
  icon,
  title,
  children,
}: SectionTitleProps & { children: ReactNode }): ReactElement {
  return (
    <Card>
      <SectionTitle icon={icon} title={title} />
      {children}
    </Card>
  );
}

const surface = {
  backgroundColor: colors.card,
  borderWidth: 1,
  borderColor: colors.border,
  overflow: 'hidden',
} as const;

const styles = StyleSheet.create({
  card: { ...surface, borderRadius: radius.card },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  slice: { ...surface, borderBottomWidth: 0 },
  firstSlice: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  sectionTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.md - sizes.stripe,
    borderLeftWidth: sizes.stripe,
    borderLeftColor: colors.brand,
    backgroundColor: colors.inset,
  },
});
