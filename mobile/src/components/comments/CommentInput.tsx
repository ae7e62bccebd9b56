import { MAX_TEXT_LENGTH } from '@shiftlark/domain/limits';
import type { CommentTarget } from '@shiftlark/domain/schemas/comments';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet, type TextInputProps } from 'react-native';
import { useCreateCommentMutation } from '../../api/comments';
import { radii, sizes } from '../../theme/metrics';
import { fixedColors } from '../../theme/palettes';
import { useHue } from '../../theme/theme';
import { ErrorBanner } from '../Banner';
import { DiscardGuard } from '../forms/DiscardGuard';
import { TextBox } from '../forms/TextBox';
import { Icon } from '../Icon';
import { Column, Row } from '../layout/Stack';
import { Touchable } from '../Touchable';

/** A multiline input grows with its text on a phone, and needs this CSS property in a browser. */
const GROWING_INPUT_STYLE = Platform.select<object>({ web: { fieldSizing: 'content' } });

interface Draft {
  id: string;
  body: string;
}

interface CommentInputProps extends Pick<TextInputProps, 'autoFocus' | 'onFocus'> {
  target: CommentTarget;
}

export function CommentInput({ target, ...inputProps }: CommentInputProps): ReactNode {
  const { t } = useTranslation();
  const [buttonColor] = useHue().gradient;
  const [createComment, { isLoading, error }] = useCreateCommentMutation();
  // Each edit gets a new id, so only a resend of the same text counts as a retry.
  const [draft, setDraft] = useState<Draft>();
  const hasText = Boolean(draft?.body.trim());

  async function sendDraft(): Promise<void> {
    if (!draft) return;
    const { data: comment } = await createComment({ ...target, ...draft });
    if (comment) setDraft((currentDraft) => (currentDraft === draft ? undefined : currentDraft));
  }

  return (
    <>
      <ErrorBanner error={error} onRetry={sendDraft} />
      <Row gap="sm" style={styles.row}>
        <Column isFlexible>
          <TextBox
            aria-label={t(`requests.comments.${target.targetType}.inputLabel`)}
            placeholder={t(`requests.comments.${target.targetType}.placeholder`)}
            multiline
            maxLength={MAX_TEXT_LENGTH}
            value={draft?.body ?? ''}
            onChangeText={(body) => setDraft({ id: randomUUID(), body })}
            style={styles.input}
            {...inputProps}
          />
        </Column>
        <Touchable
          aria-label={t(`requests.comments.${target.targetType}.send`)}
          disabled={!hasText || isLoading}
          onPress={sendDraft}
          style={[styles.button, { backgroundColor: buttonColor }]}
        >
          {isLoading ? (
            <ActivityIndicator aria-hidden color={fixedColors.onGradient} />
          ) : (
            <Icon name="send" color={fixedColors.onGradient} />
          )}
        </Touchable>
      </Row>
      <DiscardGuard hasUnsavedInput={hasText} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: { maxHeight: 120, ...GROWING_INPUT_STYLE },
  button: {
    width: sizes.input,
    height: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});
