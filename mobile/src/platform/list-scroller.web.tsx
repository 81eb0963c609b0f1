import {
  forwardRef,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { View, type ScrollViewProps } from 'react-native';

/** About three rows. Most of what an update of the list costs is the same for one row as for three. */
const STRIDE = 280;
/** The list draws 1.4 times this ahead: a stride more than it would by itself. */
const DRAW_DISTANCE = 700;

const SCROLLER = {
  flex: 1,
  minHeight: 0,
  overflow: 'hidden auto',
  // The list moves its cells about, and the browser must not follow one.
  overflowAnchor: 'none',
  // One layer for the whole list, which the browser scrolls without the page's help.
  transform: 'translateZ(0)',
  willChange: 'scroll-position',
} as const;

/**
 * Says whether the list is due to hear of a position. Strides start short after each turn, because
 * it needs a few reports to face the new way.
 */
function createStrides(): (top: number) => boolean {
  let [last, reported, turnedAt, direction] = [0, 0, 0, 1];
  return (top) => {
    if (Math.sign(top - last) === -direction)
      [turnedAt, reported, direction] = [last, last, -direction];
    last = top;
    const isDue = Math.abs(top - reported) >= Math.min(STRIDE, Math.abs(reported - turnedAt));
    if (isDue) reported = top;
    return isDue;
  };
}

type ScrollEvent = Parameters<NonNullable<ScrollViewProps['onScroll']>>[0];

// FlashList would call a plain function instead of rendering it.
const Scroller = forwardRef(function Scroller(
  { onScroll, contentContainerStyle, children }: ScrollViewProps,
  ref,
): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      scrollTo: ({ y }: { y: number }) => scroller.current?.scrollTo({ top: y }),
      scrollToEnd: () => scroller.current?.scrollTo({ top: scroller.current.scrollHeight }),
    }),
    [],
  );

  const [isDue] = useState(createStrides);
  useEffect(() => {
    const element = scroller.current;
    function follow(): void {
      const y = element?.scrollTop ?? 0;
      if (isDue(y)) onScroll?.({ nativeEvent: { contentOffset: { x: 0, y } } } as ScrollEvent);
    }
    element?.addEventListener('scroll', follow, { passive: true });
    return () => element?.removeEventListener('scroll', follow);
  }, [isDue, onScroll]);

  return (
    <div ref={scroller} style={SCROLLER}>
      <View style={contentContainerStyle}>{children}</View>
    </div>
  );
});

/** In a browser the list's script shares a thread with everything else, so it is told of less. */
export const LIST_SCROLLING = { renderScrollComponent: Scroller, drawDistance: DRAW_DISTANCE };
