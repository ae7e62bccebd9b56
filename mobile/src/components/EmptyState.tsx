import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';
import { Column } from './layout/Stack';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  /** The create button, where the viewer may create. */
  action?: Action;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" style={styles.container}>
      <IconWell icon={icon} size={80} radius={radii.full} />
      <Column gap="xs" style={styles.text}>
        <AppText variant="section" isCentered>
          {title}
        </AppText>
        <AppText color="muted" isCentered>
          {hint}
        </AppText>
      </Column>
      {action && <Button {...action} icon="add" size="small" style={styles.button} />}
    </Column>
  );
}

/** The empty state of a search or a filter. */
export function NoMatches(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="search" title={t('common.noMatches')} hint={t('common.noMatchesHint')} />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: 40, paddingHorizontal: spacing.lg },
  text: { maxWidth: 320 },
  button: { paddingHorizontal: spacing.xl },
});
