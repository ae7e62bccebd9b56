import {
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';

type OpenOverlay<Subject> = (subject: Subject) => void;

/** Returns the `ref` of an `OverlaySlot`, and a stable function that opens it. */
export function useOverlaySlot<Subject>(): [Ref<OpenOverlay<Subject>>, OpenOverlay<Subject>] {
  const ref = useRef<OpenOverlay<Subject>>(null);
  const openOverlay = useCallback((subject: Subject) => ref.current?.(subject), []);
  return [ref, openOverlay];
}

/** Holds the dialog that a list's rows share, so that opening it does not render the list again. */
export function OverlaySlot<Subject extends object>({
  ref,
  children,
}: {
  ref: Ref<OpenOverlay<Subject>>;
  children: (subject: Subject, closeOverlay: () => void) => ReactNode;
}): ReactNode {
  const [subject, setSubject] = useState<Subject>();
  useImperativeHandle(ref, () => setSubject, []);
  return subject && children(subject, () => setSubject(undefined));
}
