import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Column,
  FieldError,
  fieldStyles,
  Icon,
  Touchable,
} from '../../../../shared/components';
import { describeReason } from '../../../../shared/forms';
import type { IsoDate } from '../../../../shared/utils/dates';
import { colors, radius, spacing } from '../../../../theme';
import type { RuleValues } from '../../formSchemas';
import { WeekNumberSheet } from './WeekNumberSheet';

const MAX_TAG_COUNT = 6;

export function WeekNumbersField({ startDate }: { startDate: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<RuleValues, 'weekNumbers'>({ name: 'weekNumbers' });
  const [isOpen, setIsOpen] = useState(false);
  const reason = fieldState.error?.message;
  const weeks = field.value;
  const tags = weeks.slice(0, MAX_TAG_COUNT).map(week => t('common.weekNumber', { week }));
  if (weeks.length > MAX_TAG_COUNT) {
    tags[MAX_TAG_COUNT - 1] = `+${weeks.length - MAX_TAG_COUNT + 1}`;
  }

  return (
    <Column gap="xs">
      <Touchable
        aria-label={`${t('assignments.weekNumbers')}: ${weeks.join(', ') || t('common.choose')}`}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, fieldStyles.picker, !!reason && fieldStyles.invalid]}
      >
        <View style={styles.tags}>
          {tags.map(tag => (
            <View key={tag} style={styles.tag}>
              <AppText variant="label" color="brandDark">
                {tag}
              </AppText>
            </View>
          ))}
          {tags.length === 0 && (
            <AppText color="textSecondary">{t('assignments.chooseWeeks')}</AppText>
          )}
        </View>
        <Icon name="pencil-outline" />
      </Touchable>
      {reason ? <FieldError text={describeReason(reason)} /> : null}
      {isOpen && (
        <WeekNumberSheet
          startDate={startDate}
          weeks={weeks}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tags: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
  },
});
