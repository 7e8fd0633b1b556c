import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../../theme';
import { AppText } from './AppText';
import { Row } from './Stack';

/** The heading above a group of rows, with optional controls after it. */
export function ListHeading({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row gap="sm" style={styles.heading}>
      <AppText role="heading" variant="strong" stretch>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.tile },
});
