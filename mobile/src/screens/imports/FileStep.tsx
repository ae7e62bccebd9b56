import type { TableFormat } from '@shiftlark/domain/enums';
import { formatNumber } from '@shiftlark/domain/format';
import type { ImportKind } from '@shiftlark/domain/imports/fields';
import {
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_ROW_COUNT,
  MAX_IMPORT_UNPACKED_BYTES,
} from '@shiftlark/domain/imports/limits';
import { BYTES_PER_MB } from '@shiftlark/domain/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownloadFileMutation } from '../../api/files';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconWell } from '../../components/IconWell';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Column, layoutStyles, Row } from '../../components/layout/Stack';
import { Section } from '../../components/Section';
import { useLanguage } from '../../hooks/useLanguage';
import { showErrorToast } from '../../services/feedback';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

function TemplateButton({ kind, format }: { kind: ImportKind; format: TableFormat }): ReactNode {
  const { t } = useTranslation();
  const [downloadFile, { isLoading }] = useDownloadFileMutation();
  const label = t(`imports.formats.${format}`);
  return (
    <Button
      variant="tinted"
      size="small"
      icon="download-outline"
      label={label}
      accessibleName={`${t('imports.template')}: ${label}`}
      isBusy={isLoading}
      onPress={() =>
        downloadFile({ path: `/imports/${kind}/template`, query: { format } })
          .unwrap()
          .catch(showErrorToast)
      }
      style={layoutStyles.flexible}
    />
  );
}

interface FileStepProps {
  kind: ImportKind;
  onPickFile: () => void;
  /** Says why the previous file was refused. */
  banner?: ReactNode;
}

export function FileStep({ kind, onPickFile, banner }: FileStepProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  return (
    <Screen title={t(`imports.${kind}.title`)}>
      <ScrollBody>
        {banner}
        <Card accessibleName={t('imports.chooseFile')} onPress={onPickFile} style={styles.picker}>
          <IconWell icon="cloud-upload" size={64} radius={radii.tile} />
          <Column gap="xs">
            <AppText variant="cardTitle" isCentered>
              {t('imports.chooseFile')}
            </AppText>
            <AppText color="muted" isCentered>
              {t('imports.chooseFileHint')}
            </AppText>
          </Column>
        </Card>
        <AppText variant="hint" color="muted" isCentered>
          {t('imports.limits', {
            rows: formatNumber(MAX_IMPORT_ROW_COUNT[kind], language),
            columns: MAX_IMPORT_COLUMN_COUNT,
            size: MAX_IMPORT_FILE_BYTES / BYTES_PER_MB,
            unpackedSize: MAX_IMPORT_UNPACKED_BYTES / BYTES_PER_MB,
          })}
        </AppText>
        <Section title={t('imports.template')}>
          <Card>
            <AppText color="label">{t(`imports.${kind}.columnsHint`)}</AppText>
            <Row>
              <TemplateButton kind={kind} format="xlsx" />
              <TemplateButton kind={kind} format="csv" />
            </Row>
          </Card>
          <Banner tone="info" message={t('imports.ownFileHint')} />
        </Section>
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: {
    alignItems: 'center',
    paddingVertical: spacing.xxl,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
}));
