import type { CommentTarget } from '@shiftlark/domain/schemas/comments';
import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import type { QueryState } from '../../api/query-state';
import { QueryBody } from '../layout/QueryBody';
import { Screen, type ScreenProps } from '../layout/Screen';
import { CommentInput } from './CommentInput';
import { CommentThread } from './CommentThread';

interface ThreadScreenProps<Data> extends Omit<ScreenProps, 'children' | 'footer'> {
  query: QueryState<Data>;
  target: CommentTarget;
  canComment?: boolean;
  /** Opens at the end of the thread, with the keyboard up. */
  autoFocus?: boolean;
  /** Renders the record, above its thread. */
  children: (data: Data) => ReactNode;
}

/** A record's screen, with its comments below it and the comment input pinned at the bottom. */
export function ThreadScreen<Data>({
  query,
  target,
  canComment = true,
  autoFocus,
  children,
  ...screenProps
}: ThreadScreenProps<Data>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  // Once the viewer has started to write, each new comment scrolls into view.
  const isAutoScrollEnabledRef = useRef(false);

  function scrollToLastComment(): void {
    if (isAutoScrollEnabledRef.current) scrollViewRef.current?.scrollToEnd();
  }

  function handleFocus(): void {
    isAutoScrollEnabledRef.current = true;
    scrollToLastComment();
  }

  const hasInput = canComment && query.currentData !== undefined;
  return (
    <Screen
      {...screenProps}
      footer={
        hasInput && <CommentInput target={target} autoFocus={autoFocus} onFocus={handleFocus} />
      }
    >
      <QueryBody ref={scrollViewRef} query={query}>
        {(data) => (
          <>
            {children(data)}
            <CommentThread target={target} onLastCommentLayout={scrollToLastComment} />
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
