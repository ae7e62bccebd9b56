import type { AuditAction, AuditEntityType } from '@shiftlark/domain/audit';
import { formatDateTime } from '@shiftlark/domain/format';
import type { AuditEntry } from '@shiftlark/domain/schemas/audit-entries';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconWell } from '../../components/IconWell';
import { Column, Row } from '../../components/layout/Stack';
import { Pill } from '../../components/Pill';
import { useLanguage } from '../../hooks/useLanguage';
import { useMembership } from '../../hooks/useMembership';
import type { HueName } from '../../theme/hues';
import { radii, spacing } from '../../theme/metrics';
import type { ToneName } from '../../theme/palettes';
import { createThemedStyles } from '../../theme/theme';
import { formatAuditLines, formatAuditSubject, type AuditLine } from './audit-format';

/** A longer list, such as a month of shifts, is cut until it is expanded. */
const COLLAPSED_LINE_COUNT = 3;

export const APPEARANCE_BY_ENTITY_TYPE: Record<AuditEntityType, { icon: IconName; hue: HueName }> =
  {
    company: { icon: 'settings', hue: 'brand' },
    team: { icon: 'people', hue: 'team' },
    member: { icon: 'person', hue: 'team' },
    invite: { icon: 'mail', hue: 'brand' },
    shift: { icon: 'calendar', hue: 'schedule' },
    clock: { icon: 'time', hue: 'clocks' },
    request: { icon: 'paper-plane', hue: 'requests' },
    inconsistency: { icon: 'warning', hue: 'inconsistencies' },
    document: { icon: 'document-text', hue: 'documents' },
    policy: { icon: 'shield-checkmark', hue: 'reports' },
    allocation: { icon: 'briefcase', hue: 'projects' },
    holiday: { icon: 'flag', hue: 'schedule' },
    vacation_balance: { icon: 'airplane', hue: 'requests' },
  };

const TONE_BY_ACTION: Record<AuditAction, ToneName> = {
  created: 'success',
  updated: 'info',
  deleted: 'danger',
};

function ChangeLine({ label, from, to, isUpdate }: AuditLine & { isUpdate: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const valueLines = ((isUpdate ? to : (to ?? from)) ?? t('audit.values.none')).split('\n');
  const hiddenLineCount = isExpanded ? 0 : Math.max(valueLines.length - COLLAPSED_LINE_COUNT, 0);

  return (
    <Column>
      <View style={styles.line}>
        <AppText color="muted">{label}</AppText>
        <AppText variant="row" style={styles.value}>
          {isUpdate && from ? <AppText color="label">{`${from} → `}</AppText> : null}
          {valueLines.slice(0, valueLines.length - hiddenLineCount).join('\n')}
        </AppText>
      </View>
      {hiddenLineCount > 0 && (
        <Button
          variant="text"
          size="small"
          label={t('audit.showMore', { total: hiddenLineCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}

export const AuditEntryCard = memo(function AuditEntryCard({
  entry,
}: {
  entry: AuditEntry;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { timezone } = useMembership().company;
  const { entityType, action, actorName, at } = entry;

  return (
    <Card>
      <Row>
        <IconWell {...APPEARANCE_BY_ENTITY_TYPE[entityType]} />
        <Column isFlexible>
          <View style={styles.line}>
            <AppText variant="cardTitle" style={styles.value}>
              {t(`audit.entityTypes.${entityType}`)}
            </AppText>
            <Pill tone={TONE_BY_ACTION[action]} label={t(`audit.actions.${action}`)} />
          </View>
          <AppText color="label">{formatAuditSubject(entry, { language, timezone })}</AppText>
        </Column>
      </Row>
      <Column gap="sm" style={styles.changes}>
        {formatAuditLines(entry, { language, timezone }).map((line) => (
          <ChangeLine key={line.label} {...line} isUpdate={action === 'updated'} />
        ))}
      </Column>
      <AppText variant="hint" color="muted">
        {t('audit.author', { name: actorName, time: formatDateTime(at, timezone, language) })}
      </AppText>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  changes: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.page },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { flexShrink: 1, maxWidth: '100%' },
}));
