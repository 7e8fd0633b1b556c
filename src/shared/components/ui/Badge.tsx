import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, tones, type Tone } from '../../../theme';
import { createTokenStyles } from '../../utils/styles';
import { AppText } from './AppText';

const STATUS_TONES = {
  planned: 'neutral',
  draft: 'neutral',
  announced: 'info',
  sent: 'info',
  done: 'success',
  paid: 'success',
  skipped: 'warning',
  credited: 'warning',
  invoiced: 'accent',
  overdue: 'danger',
  failed: 'danger',
} satisfies Record<string, Tone>;

export function Badge({ tone, label }: { tone: Tone; label: string }): ReactElement {
  return (
    <View style={[styles.badge, fillStyles[tone]]}>
      <View style={[styles.dot, dotStyles[tone]]} />
      <AppText variant="badge" tone={tone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

function StatusBadgeView({ status }: { status: keyof typeof STATUS_TONES }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`common.status.${status}`)} />;
}

export const StatusBadge = memo(StatusBadgeView);

const fillStyles = createTokenStyles(tones, tone => ({ backgroundColor: tone.fill }));
const dotStyles = createTokenStyles(tones, tone => ({ backgroundColor: tone.text }));

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
  },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radius.pill },
});
