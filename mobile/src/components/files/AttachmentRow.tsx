import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRetryable, getFailureMessage } from '../../services/failure';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { FieldError } from '../forms/FieldFrame';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { IconWell } from '../IconWell';
import { Column, Row } from '../layout/Stack';
import { ProgressBar } from '../ProgressBar';
import type { Attachment } from './useAttachments';

function UploadStatus({ attachment }: { attachment: Attachment }): ReactNode {
  const { t } = useTranslation();
  const { text: successColor } = useTheme().tones.success;
  const { file, progress, path, failure } = attachment;
  if (failure) return <FieldError error={getFailureMessage(failure)} />;
  if (!path)
    return <ProgressBar fraction={progress} label={t('files.uploading', { name: file.name })} />;
  return (
    <Row gap="xs">
      <Icon name="checkmark-circle" size={14} color={successColor} />
      <AppText variant="caption" style={{ color: successColor }}>
        {t('files.attached')}
      </AppText>
    </Row>
  );
}

interface AttachmentRowProps {
  attachment: Attachment;
  onRetry: () => void;
  onRemove: () => void;
}

export function AttachmentRow({ attachment, onRetry, onRemove }: AttachmentRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { failure } = attachment;
  const { uri, name, mime } = attachment.file;
  return (
    <Row gap="xs" style={styles.row}>
      {mime.startsWith('image/') ? (
        <Image accessibilityLabel="" source={uri} cachePolicy="none" style={styles.preview} />
      ) : (
        <IconWell icon="document-text" size={sizes.touchTarget} />
      )}
      <Column gap="xs" isFlexible style={styles.text}>
        <AppText variant="row" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </AppText>
        <UploadStatus attachment={attachment} />
      </Column>
      {failure && isRetryable(failure) && (
        <IconButton
          variant="sunken"
          icon="refresh"
          label={t('files.retry', { name })}
          onPress={onRetry}
        />
      )}
      <IconButton icon="close" label={t('files.remove', { name })} onPress={onRemove} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  preview: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.input },
  text: { marginLeft: spacing.sm },
}));
