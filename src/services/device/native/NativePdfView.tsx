import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { colors } from '../../../theme';
import type { PdfViewProps } from '../types';

export function NativePdfView({ file, label, onError }: PdfViewProps): ReactElement {
  return (
    <View style={styles.view} aria-label={label}>
      <Pdf source={{ uri: file.uri }} trustAllCerts={false} onError={onError} style={styles.view} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: colors.track },
});
