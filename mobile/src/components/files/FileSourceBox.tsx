import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalFile } from '../../services/files/local-file';
import { pickDocuments, pickPhotos, takePhoto } from '../../services/files/pickers';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Banner, PermissionBanner } from '../Banner';
import type { IconName } from '../Icon';
import { WellButton } from '../WellButton';

interface FileSource {
  name: 'camera' | 'gallery' | 'pdf';
  icon: IconName;
  openPicker: (maxCount: number) => Promise<LocalFile[] | 'denied'>;
}

const FILE_SOURCES: FileSource[] = [
  { name: 'camera', icon: 'camera', openPicker: takePhoto },
  { name: 'gallery', icon: 'images', openPicker: pickPhotos },
  {
    name: 'pdf',
    icon: 'document-attach',
    openPicker: (maxCount) => pickDocuments(['application/pdf'], maxCount),
  },
];

interface FileSourceBoxProps {
  maxCount: number;
  /** `pickedFiles` never rejects: it is empty if the picker was cancelled or failed. */
  onPick: (pickedFiles: Promise<LocalFile[]>) => void;
}

export function FileSourceBox({ maxCount, onPick }: FileSourceBoxProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [pickerError, setPickerError] = useState<'denied' | 'unreadable'>();

  async function pickFiles(source: FileSource): Promise<LocalFile[]> {
    setPickerError(undefined);
    const result = await source.openPicker(maxCount).catch(() => 'unreadable' as const);
    if (Array.isArray(result)) return result;
    setPickerError(result);
    return [];
  }

  return (
    <>
      <View style={styles.box}>
        {FILE_SOURCES.map((source) => (
          <WellButton
            key={source.name}
            icon={source.icon}
            label={t(`files.${source.name}`)}
            onPress={() => onPick(pickFiles(source))}
          />
        ))}
      </View>
      {pickerError === 'denied' && <PermissionBanner message={t('files.cameraDenied')} />}
      {pickerError === 'unreadable' && <Banner tone="danger" message={t('files.unreadable')} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
}));
