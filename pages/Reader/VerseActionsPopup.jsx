import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useDispatch} from 'react-redux';

import IconAction from '../../components/buttons/IconAction';
import TileButton from '../../components/buttons/TileButton';
import useAttempt from '../../components/hooks/useAttempt';
import useSharing from '../../components/hooks/useSharing';
import useStrings from '../../components/hooks/useStrings';
import WrapRow from '../../components/layout/WrapRow';
import SheetPopup from '../../components/popups/SheetPopup';
import ListRow from '../../components/rows/ListRow';
import Caption from '../../components/text/Caption';
import {saveMarks} from '../../data/store/marks';
import {quoteSelection, rangesOfSelection} from '../../logic/bible/selection';
import {
  bookmarkChanges,
  highlightChanges,
  marksOn,
  noteReference,
} from '../../logic/marks/editing';
import {HIGHLIGHT_COLORS} from '../../logic/marks/mark';
import {formatReference} from '../../logic/references/format';
import StudyButton from '../Study/StudyButton';

const pageId = 'verseActions';

function VerseActions(props) {
  const {marks, onClose, place, text, verses} = props;
  const {translationId} = place;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const {copy, share} = useSharing();
  const {colors} = useTheme();
  const {t} = useStrings();

  const ranges = rangesOfSelection(place, verses);
  const present = marksOn(marks, translationId, ranges);
  const ofKind = (kind) => present.filter((mark) => mark.kind === kind);
  const isBookmarked = ofKind('bookmark').length > 0;
  const footnotes = text.blocks
    .flatMap(({spans}) => spans)
    .filter(({note, verse}) => note && verses.some((v) => v.verse === verse));

  const closeAfter = (action) => async () => (await action()) && onClose();
  const save = (changes) =>
    closeAfter(() => attempt(() => dispatch(saveMarks(changes()))));
  const highlight = (color) =>
    save(() => highlightChanges(marks, translationId, ranges, color));
  const openNote = ({id, verseRef}) => {
    onClose();
    navigation.navigate('Note', {id, translationId, verseRef});
  };

  return (
    <>
      <WrapRow style={styles.spread}>
        {HIGHLIGHT_COLORS.map((color) => (
          <IconAction
            color={colors.ink}
            icon={
              present.some((mark) => mark.color === color) ? 'check' : 'marker'
            }
            key={color}
            label={t(`${pageId}.highlight`, {color: t(`colors.${color}`)})}
            onPress={highlight(color)}
            size={20}
            style={{backgroundColor: colors.highlights[color]}}
          />
        ))}
        <IconAction
          disabled={ofKind('highlight').length === 0}
          icon="eraser"
          label={t(`${pageId}.removeHighlight`)}
          onPress={highlight(null)}
        />
      </WrapRow>
      <WrapRow style={styles.tiles}>
        <TileButton
          icon={isBookmarked ? 'bookmark-remove' : 'bookmark-outline'}
          label={t(`${pageId}.${isBookmarked ? 'removeBookmark' : 'bookmark'}`)}
          onPress={save(() => bookmarkChanges(marks, translationId, ranges))}
        />
        <TileButton
          icon="note-edit-outline"
          label={t(`${pageId}.note`)}
          onPress={() =>
            openNote({verseRef: noteReference(translationId, ranges)})
          }
        />
        <TileButton
          icon="content-copy"
          label={t('common.copy')}
          onPress={closeAfter(() => copy(quoteSelection(place, verses)))}
        />
        <TileButton
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={closeAfter(() => share(quoteSelection(place, verses)))}
        />
        <StudyButton onOpen={onClose} place={place} verse={verses[0].verse} />
      </WrapRow>
      {ofKind('note').map((note) => (
        <ListRow
          icon="note-text-outline"
          key={note.id}
          onPress={() => openNote(note)}
          title={note.noteText}
          titleLines={2}
        />
      ))}
      {footnotes.map(({note}, index) => (
        <Caption key={index}>{`* ${note}`}</Caption>
      ))}
    </>
  );
}

export default function VerseActionsPopup(props) {
  const {onHeight, selected, ...actionProps} = props;
  const {onClose, place, text} = actionProps;
  const {locale} = useStrings();

  // The sheet keeps its content while it slides away.
  const shown = useRef(null);
  if (selected.length > 0) {
    shown.current = text.verses.filter(({verse}) => selected.includes(verse));
  }
  const verses = shown.current;

  return (
    verses && (
      <SheetPopup
        inline
        onClose={onClose}
        onHeight={onHeight}
        testID={pageId}
        title={formatReference(rangesOfSelection(place, verses), locale)}
        visible={selected.length > 0}>
        <VerseActions {...actionProps} verses={verses} />
      </SheetPopup>
    )
  );
}

const styles = StyleSheet.create({
  spread: {gap: 2, justifyContent: 'space-between'},
  tiles: {alignItems: 'flex-start', gap: 0},
});
