import { formatDateTime } from '@shiftlark/domain/format';
import type { Inconsistency } from '@shiftlark/domain/schemas/inconsistencies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/layout/Stack';
import { useLanguage } from '../../hooks/useLanguage';
import { useMembership } from '../../hooks/useMembership';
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
  const language = useLanguage();
  const { timezone } = useMembership().company;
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
        {`${byline} · ${formatDateTime(archivedAt, timezone, language)}`}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  note: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.sunken },
}));
