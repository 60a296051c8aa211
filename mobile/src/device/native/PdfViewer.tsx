import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { colors } from '../../theme/tokens';
import type { PdfViewerProps } from '../types';

export function PdfViewer({ uri, onError }: PdfViewerProps): ReactNode {
  return <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.viewer} />;
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.page },
});
