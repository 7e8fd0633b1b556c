import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  steps: string[];
  currentIndex: number;
}

const MAX_LABEL_SCALE = 1.15;

export function Stepper({ steps, currentIndex }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t('common.step', {
    number: currentIndex + 1,
    total: steps.length,
    name: steps[currentIndex],
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.steps}>
      {steps.map((step, index) => {
        const isComplete = index < currentIndex;
        const isCurrent = index === currentIndex;
        return (
          <View key={step} style={[styles.step, { zIndex: steps.length - index }]}>
            {index > 0 && (
              <View style={[styles.connector, index <= currentIndex && styles.complete]} />
            )}
            <View
              style={[styles.marker, isComplete && styles.complete, isCurrent && styles.current]}
            >
              {isComplete ? (
                <Icon name="check" size="iconSmall" color={colors.onBrand} />
              ) : (
                <AppText
                  variant="badge"
                  color={isCurrent ? 'onBrand' : 'textSecondary'}
                  allowFontScaling={false}
                >
                  {index + 1}
                </AppText>
              )}
            </View>
            <AppText
              variant="badge"
              color={isCurrent ? 'brand' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {step}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', gap: spacing.xs },
  connector: {
    position: 'absolute',
    top: sizes.stepMarker / 2 - 1,
    right: '50%',
    width: '100%',
    height: spacing.xxs,
    backgroundColor: colors.buttonBorder,
  },
  marker: {
    width: sizes.stepMarker,
    height: sizes.stepMarker,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: spacing.xxs,
    borderColor: colors.buttonBorder,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  complete: { borderColor: colors.success, backgroundColor: colors.success },
  current: { borderColor: colors.brand, backgroundColor: colors.brand },
});
