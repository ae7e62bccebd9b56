import type { Inconsistency } from '@shiftlark/domain/schemas/inconsistencies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/layout/Stack';
import { useCompanyTime } from '../../hooks/useCompanyTime';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

/** Who or what archived `item`, when and why. Renders nothing while it is open. */
export function ArchiveNote({
  item,
  numberOfLines,
}: {
  item: Inconsistency;
  numberOfLines?: number;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCompanyDateTime } = useCompanyTime();
  const { archivedAt, archivedByName, archiveCause, archiveNote } = item;
  if (!archivedAt) return null;

  const byline = archivedByName
    ? t('inconsistencies.archivedBy', { name: archivedByName })
    : t('inconsistencies.archivedAutomatically');
  return (
    <Column gap="xs" style={styles.note}>
      <AppText numberOfLines={numberOfLines}>
        {archiveCause ? t(`terms.archiveCauses.${archiveCause}`) : archiveNote}
      </AppText>
      <AppText variant="hint" color="mutedOnFill">
        {`${byline} · ${formatCompanyDateTime(archivedAt)}`}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  note: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.sunken },
}));
