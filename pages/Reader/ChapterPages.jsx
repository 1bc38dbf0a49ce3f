import {memo, useDeferredValue, useMemo} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

import {placePath} from '../../logic/bible/places';
import ChapterView from './ChapterView';
import useNeighbours from './useNeighbours';

const inBibleOrder = (a, b) => a.book - b.book || a.chapter - b.chapter;

const ChapterPage = memo(function ChapterPage(props) {
  const {isCovered, isShown, ...viewProps} = props;
  // Showing a page that is ready redraws nothing of it before the frame.
  const drawsWhole = useDeferredValue(isShown && !isCovered);
  return (
    <View
      aria-hidden={!isShown || undefined}
      style={[StyleSheet.absoluteFill, !isShown && styles.hidden]}>
      <ChapterView {...viewProps} drawsWhole={drawsWhole} />
    </View>
  );
});

/** The chapter in view, and unseen beside it the first screens of its neighbours. */
export default function ChapterPages(props) {
  const {isCovered, onTopVerse, place, pointsToVerse, text} = props;
  const neighbours = useNeighbours(place, text);
  const shown = useMemo(() => ({place, text}), [place, text]);
  // Taking down the page that was left can wait until after the frame.
  const left = useDeferredValue(shown);

  const pages = new Map(
    [left, ...neighbours].map((page) => [placePath(page.place), page]),
  );
  const ready = neighbours.find(
    (page) => placePath(page.place) === placePath(place),
  );
  pages.set(placePath(place), {place: ready?.place ?? place, text});

  return [...pages]
    .sort(([, a], [, b]) => inBibleOrder(a.place, b.place))
    .map(([path, page]) => (
      <ChapterPage
        {...page}
        isCovered={isCovered}
        isShown={path === placePath(place)}
        key={path}
        onTopVerse={onTopVerse}
        pointsToVerse={Boolean(pointsToVerse && page.place.verse)}
      />
    ));
}

const styles = StyleSheet.create({
  hidden: {
    pointerEvents: 'none',
    // In the browser this also keeps it from the Tab key and from Find.
    ...Platform.select({web: {visibility: 'hidden'}, default: {opacity: 0}}),
  },
});
