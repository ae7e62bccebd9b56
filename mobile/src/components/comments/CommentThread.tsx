import type { CommentRecord, CommentTarget } from '@shiftlark/domain/schemas/comments';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListCommentsInfiniteQuery } from '../../api/comments';
import { useCompanyTime } from '../../hooks/useCompanyTime';
import { useMembership } from '../../hooks/useMembership';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { Column, Row } from '../layout/Stack';
import { usePagedItems } from '../lists/PagedList';
import { Section } from '../Section';
import { Skeleton } from '../Skeleton';

const ROWS_PER_STEP = 20;

function CommentRow({
  comment,
  onLayout,
}: {
  comment: CommentRecord;
  onLayout?: () => void;
}): ReactNode {
  const { formatCompanyDateTime } = useCompanyTime();
  const { member } = useMembership();
  const isOwn = comment.authorId === member.id;
  return (
    <Row onLayout={onLayout} style={styles.row}>
      <Avatar name={comment.authorName} size={36} tone={isOwn ? undefined : 'neutral'} />
      <Column gap="xs" isFlexible>
        <Row isWrapping style={styles.byline}>
          <AppText variant="row">{comment.authorName}</AppText>
          <AppText variant="hint" color="muted">
            {formatCompanyDateTime(comment.at)}
          </AppText>
        </Row>
        <AppText selectable>{comment.body}</AppText>
      </Column>
    </Row>
  );
}

interface CommentThreadProps {
  target: CommentTarget;
  /** Called whenever a new last comment has been laid out. */
  onLastCommentLayout: () => void;
}

export function CommentThread({ target, onLastCommentLayout }: CommentThreadProps): ReactNode {
  const { t } = useTranslation();
  const query = useListCommentsInfiniteQuery(target);
  const comments = usePagedItems(query);
  const { hasNextPage, isFetching, error, fetchNextPage } = query;
  // Fixed once the thread has loaded, so that a new comment does not push an old one out of view.
  const [hiddenCount, setHiddenCount] = useState<number>();
  if (comments && (!hasNextPage || error) && hiddenCount === undefined)
    setHiddenCount(Math.max(comments.length - ROWS_PER_STEP, 0));

  // The newest comment is on the last page.
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) void fetchNextPage();
  }, [hasNextPage, isFetching, error, fetchNextPage]);

  return (
    <Section title={t('requests.comments.title')}>
      <ErrorBanner error={error} onRetry={query.refetch} />
      {hiddenCount === undefined && !error && <Skeleton rowCount={1} />}
      {comments?.length === 0 && <AppText color="muted">{t('requests.comments.empty')}</AppText>}
      {hiddenCount ? (
        <Button
          variant="text"
          size="small"
          label={t('requests.comments.showEarlier')}
          onPress={() => setHiddenCount(Math.max(hiddenCount - ROWS_PER_STEP, 0))}
        />
      ) : null}
      {hiddenCount !== undefined && comments && comments.length > 0 && (
        <RowGroup>
          {comments.slice(hiddenCount).map((comment) => (
            <CommentRow
              key={comment.id}
              comment={comment}
              onLayout={comment === comments.at(-1) ? onLastCommentLayout : undefined}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', padding: spacing.lg },
  byline: { justifyContent: 'space-between', rowGap: 0 },
});
