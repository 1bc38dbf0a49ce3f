import {useCallback, useEffect, useRef, useState} from 'react';

// How far below the top edge a verse counts as the top one.
const TOP_MARGIN = 48;
const SETTLE_MS = 200;
// A tapped verse begins within this share of what the verse actions leave free.
const TAPPED_SHARE = 0.75;

/**
 * Holds `firstVerse` at the top while the page is still being laid out, until
 * the reader scrolls; from then on reports the verse at the top.
 */
export default function useVerseScroll({firstVerse, onTopVerse, textScale}) {
  const scrollRef = useRef();
  const contentRef = useRef();
  const [scroll] = useState(() => ({
    anchors: new Map(),
    verse: firstVerse,
    holding: true,
    heldAt: 0,
    y: 0,
    height: 0,
  }));

  const offsetOf = useCallback(
    (verse) =>
      new Promise((resolve) => {
        scroll.anchors
          .get(verse)
          ?.measureLayout(contentRef.current, (_x, y) => resolve(y));
      }),
    [scroll],
  );

  const anchorFor = useCallback(
    (verse) => (node) => {
      if (node) {
        scroll.anchors.set(verse, node);
      } else {
        scroll.anchors.delete(verse);
      }
    },
    [scroll],
  );

  const hold = useCallback(async () => {
    if (scroll.holding && scroll.verse) {
      scroll.heldAt = Math.max(0, (await offsetOf(scroll.verse)) - TOP_MARGIN);
      scrollRef.current?.scrollTo({y: scroll.heldAt, animated: false});
    }
  }, [offsetOf, scroll]);

  useEffect(() => {
    scroll.holding = true;
    hold();
    return () => clearTimeout(scroll.timer);
  }, [hold, scroll, textScale]);

  async function reportTopVerse() {
    const verses = [...scroll.anchors.keys()].sort((a, b) => a - b);
    let low = 0;
    let high = verses.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if ((await offsetOf(verses[middle])) <= scroll.y + TOP_MARGIN + 1) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    scroll.verse = verses[low - 1];
    onTopVerse(scroll.verse);
  }

  function onScroll({nativeEvent}) {
    const {contentOffset, contentSize, layoutMeasurement} = nativeEvent;
    // A screen that is covered by another has no height in the browser.
    if (layoutMeasurement.height === 0) {
      return;
    }
    const lowest = contentSize.height - layoutMeasurement.height;
    scroll.y = contentOffset.y;
    scroll.holding &&= Math.abs(scroll.y - Math.min(scroll.heldAt, lowest)) < 3;
    clearTimeout(scroll.timer);
    if (!scroll.holding) {
      scroll.timer = setTimeout(reportTopVerse, SETTLE_MS);
    }
  }

  /** Lifts a tapped verse clear of the verse actions. */
  const reveal = useCallback(
    async (verse, coveredHeight) => {
      const free = scroll.height - coveredHeight;
      const y = (await offsetOf(verse)) - free * TAPPED_SHARE;
      if (y > scroll.y) {
        scroll.holding = false;
        scrollRef.current?.scrollTo({y});
      }
    },
    [offsetOf, scroll],
  );

  return {
    anchorFor,
    contentRef,
    reveal,
    scrollProps: {
      onContentSizeChange: hold,
      onLayout: ({nativeEvent}) => {
        scroll.height = nativeEvent.layout.height;
      },
      onScroll,
      ref: scrollRef,
      scrollEventThrottle: 100,
    },
  };
}
