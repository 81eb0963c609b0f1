import type { FlashListProps } from '@shopify/flash-list';
import {
  forwardRef,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { flushSync } from 'react-dom';
import { View, type ScrollViewProps } from 'react-native';
import { createPace, FIRST_GEAR, type Gear } from './list-pace';

const SCROLLER = {
  flex: 1,
  minHeight: 0,
  overflow: 'hidden auto',
  // The list moves its cells about, and the browser must not follow one.
  overflowAnchor: 'none',
  // The browser then scrolls it without the page's help.
  transform: 'translateZ(0)',
  willChange: 'scroll-position',
} as const;
const SAME_SCROLL_MS = 100;

/**
 * Tells of each scroll of the list before React and react-native-web, which would search the whole
 * tree for handlers in every frame. They hear only of its start, which cancels a press.
 */
function followAlone(list: Element, follow: (at: number) => void): () => void {
  const listening = new AbortController();
  const options = { capture: true, passive: true, signal: listening.signal };
  let lastAt = -Infinity;
  function scrolled(event: Event): void {
    if (event.target !== list) return;
    if (event.timeStamp - lastAt < SAME_SCROLL_MS) event.stopPropagation();
    lastAt = event.timeStamp;
    follow(lastAt);
  }
  function wheeled(event: Event): void {
    if (event.timeStamp - lastAt < SAME_SCROLL_MS) event.stopPropagation();
  }
  window.addEventListener('scroll', scrolled, options);
  window.addEventListener('wheel', wheeled, options);
  return () => listening.abort();
}

type ScrollEvent = Parameters<NonNullable<ScrollViewProps['onScroll']>>[0];

interface Props extends ScrollViewProps {
  onGear?: (gear: Gear) => void;
}

// FlashList would call a plain function instead of rendering it.
const Scroller = forwardRef(function Scroller(
  { onScroll, onGear, contentContainerStyle, children }: Props,
  ref,
): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  const [pace] = useState(createPace);
  useImperativeHandle(ref, () => {
    function jump(top: number): void {
      pace.restart();
      scroller.current?.scrollTo({ top });
    }
    return {
      scrollTo: ({ y }: { y: number }) => jump(y),
      scrollToEnd: () => jump(scroller.current?.scrollHeight ?? 0),
    };
  }, [pace]);

  useEffect(() => {
    const list = scroller.current;
    if (!list) return;
    return followAlone(list, (at) => {
      const y = list.scrollTop;
      const gear = pace.pass(y, at);
      if (!gear) return;
      // The new rows are then painted in this frame, and do not hold up another.
      flushSync(() => {
        onGear?.(gear);
        onScroll?.({ nativeEvent: { contentOffset: { x: 0, y } } } as ScrollEvent);
      });
    });
  }, [pace, onGear, onScroll]);

  return (
    <div ref={scroller} data-list style={SCROLLER}>
      <View style={contentContainerStyle}>{children}</View>
    </div>
  );
});

/** In a browser the list's script shares a thread with everything else, so it is told of less. */
export function useListScrolling(): Partial<FlashListProps<unknown>> {
  const [{ drawDistance }, onGear] = useState(FIRST_GEAR);
  return { renderScrollComponent: Scroller, drawDistance, overrideProps: { onGear } };
}
