import {useDeferredValue} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

import {placePath} from '../../logic/bible/places';
import ChapterView from './ChapterView';
import useNeighbours from './useNeighbours';

const inBibleOrder = ({place: a}, {place: b}) =>
  a.book - b.book || a.chapter - b.chapter;

function ChapterPage(props) {
  const {isShown, ...viewProps} = props;
  // Showing a page that is ready redraws nothing of it before the frame.
  const drawsWhole = useDeferredValue(isShown);
  return (
    <View
      aria-hidden={!isShown || undefined}
      style={[StyleSheet.absoluteFill, !isShown && styles.hidden]}>
      <ChapterView {...viewProps} drawsWhole={drawsWhole} />
    </View>
  );
}

/** The chapter in view, and unseen beside it the first screens of its neighbours. */
export default function ChapterPages(props) {
  const {onTopVerse, place, pointsToVerse, text} = props;
  const neighbours = useNeighbours(place, text);
  const isInView = (page) => placePath(page.place) === placePath(place);
  const ready = neighbours.find(isInView);
  const pages = [
    {place: ready?.place ?? place, text},
    ...neighbours.filter((page) => page !== ready),
  ];

  return pages
    .sort(inBibleOrder)
    .map((page) => (
      <ChapterPage
        {...page}
        isShown={isInView(page)}
        key={placePath(page.place)}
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
