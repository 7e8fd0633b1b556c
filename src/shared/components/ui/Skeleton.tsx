import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../../theme';
import { Card } from './Card';
import { Column, Row } from './Stack';

/** Grey rows in the shape of a list, shown during the first load. They take focus, so that a keyboard can scroll them. */
export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible tabIndex={0} role="progressbar" aria-label={t('common.loading')}>
      <Card>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} padding="md">
            <View style={styles.tile} />
            <Column gap="sm" stretch>
              <View style={[styles.line, styles.title]} />
              <View style={[styles.line, styles.subtitle]} />
            </Column>
          </Row>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  line: { height: spacing.md, borderRadius: radius.bar, backgroundColor: colors.track },
  title: { width: '55%' },
  subtitle: { width: '80%' },
});
