import { formatNumber } from '@shiftlark/domain/format';
import type { StoredFile } from '@shiftlark/domain/schemas/files';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { radii } from '../../theme/metrics';
import { ListRow } from '../ListRow';
import { ImageViewer } from './ImageViewer';
import { StoredImage } from './StoredImage';
import { useOpenInBrowser } from './useOpenInBrowser';

const BYTES_PER_KB = 1024;

/** A stored file in a `RowGroup`. An image opens full screen, and a PDF in the browser. */
export function FileRow({ file }: { file: StoredFile }): ReactNode {
  const language = useLanguage();
  const openInBrowser = useOpenInBrowser();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const hint = `${formatNumber(Math.ceil(file.sizeBytes / BYTES_PER_KB), language)} KB`;

  if (file.mime === 'application/pdf') {
    return (
      <ListRow
        icon="document-text"
        title={file.name}
        hint={hint}
        onPress={() => openInBrowser(file.path)}
      />
    );
  }
  const thumbnail = (
    <View aria-hidden>
      <StoredImage path={file.path} label={file.name} style={styles.thumbnail} />
    </View>
  );
  return (
    <>
      <ListRow
        leading={thumbnail}
        title={file.name}
        hint={hint}
        onPress={() => setIsViewerOpen(true)}
      />
      {isViewerOpen && (
        <ImageViewer path={file.path} title={file.name} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: radii.input },
});
