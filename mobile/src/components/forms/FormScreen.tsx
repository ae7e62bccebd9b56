import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { Screen, type ScreenProps } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { DiscardGuard } from './DiscardGuard';
import { useFormSubmit, type SubmitProps } from './useFormSubmit';

interface FormScreenProps<Values extends FieldValues, Output>
  extends Omit<ScreenProps, 'footer'>, SubmitProps<Values, Output> {
  submitLabel: string;
  submitIcon?: IconName;
  /** Pinned above the submit button, for a consequence that must be seen before submitting. */
  summary?: ReactNode;
}

/** A component of its own, so that the first edit does not render the whole screen again. */
function FormDiscardGuard<Values extends FieldValues, Output>({
  form,
}: Pick<SubmitProps<Values, Output>, 'form'>): ReactNode {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  return <DiscardGuard hasUnsavedInput={isDirty && !isSubmitting} />;
}

/** A screen of `FormCard`s with a pinned submit button. `onSubmit` may leave the screen once it has saved. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  submitIcon,
  summary,
  children,
  ...screenProps
}: FormScreenProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const { submitForm, isBusy, failure } = useFormSubmit(form, onSubmit);
  // The invalid field can be scrolled out of view.
  const hasFieldErrors = !failure && Object.keys(errors).length > 0;

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          {summary}
          <ErrorBanner error={failure} onRetry={submitForm} />
          {hasFieldErrors && (
            <AppText variant="caption" color="error" isCentered>
              {t('errors.validation_failed')}
            </AppText>
          )}
          <Button label={submitLabel} icon={submitIcon} isBusy={isBusy} onPress={submitForm} />
        </>
      }
    >
      <ScrollBody>{children}</ScrollBody>
      <FormDiscardGuard form={form} />
    </Screen>
  );
}

export function FormCard({ children }: { children: ReactNode }): ReactNode {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({ card: { borderRadius: radii.tile, gap: spacing.lg } });
