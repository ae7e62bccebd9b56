import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import type { LabelProps } from './useField';

export function FieldError({ error }: { error: string | undefined }): ReactNode {
  useAnnouncement(error);
  if (!error) return null;
  return (
    <AppText role="alert" variant="caption" color="error">
      {error}
    </AppText>
  );
}

/** The error, or else the hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactNode {
  if (error || !hint) return <FieldError error={error} />;
  return (
    <AppText variant="hint" color="muted">
      {hint}
    </AppText>
  );
}

/** The label above a control, and the error or hint below it. */
export function FieldFrame({
  label,
  hint,
  isOptional,
  error,
  children,
}: LabelProps & { error?: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <AppText variant="row" color="label">
        {isOptional ? t('common.optionalLabel', { label }) : label}
      </AppText>
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
