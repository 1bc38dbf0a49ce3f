import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import uuid from 'react-native-uuid';
import {useSelector} from 'react-redux';

import ActionButton from '../../components/buttons/ActionButton';
import useStrings from '../../components/hooks/useStrings';
import ChoiceChips from '../../components/inputs/ChoiceChips';
import LabelledField from '../../components/inputs/LabelledField';
import Page, {pageContent} from '../../components/layout/Page';
import EmptyState from '../../components/states/EmptyState';
import ErrorNotice from '../../components/states/ErrorNotice';
import LoadingState from '../../components/states/LoadingState';
import NoticeBanner from '../../components/states/NoticeBanner';
import SyncStatus from '../../components/sync/SyncStatus';
import SectionTitle from '../../components/text/SectionTitle';
import {selectIsExpired} from '../../data/store/session';
import {ENTRY_KINDS} from '../../logic/journal/entry';
import {localMoment} from '../../logic/localization/formats';
import {SPACING} from '../../styles/metrics';
import EntryCard from './EntryCard';
import useJournal from './useJournal';

const pageId = 'journalPage';

const dayOf = (entry) => entry && new Date(entry.createdAt).toDateString();

export default function EntryList() {
  const navigation = useNavigation();
  const {t, locale} = useStrings();
  const isExpired = useSelector(selectIsExpired);
  const [kind, setKind] = useState(null);
  const [query, setQuery] = useState('');
  const journal = useJournal(kind, query);
  const {drafts = [], entries, error} = journal;

  const {isFiltered} = journal;
  // An empty journal has nothing to search.
  const hasFilters =
    Boolean(kind || query || isFiltered) || entries?.length > 0;

  const renderEntry = ({item, index}) => (
    <View style={styles.stack}>
      {dayOf(item) !== dayOf(entries[index - 1]) && (
        <SectionTitle>
          {localMoment(new Date(item.createdAt), locale).format('LL')}
        </SectionTitle>
      )}
      <EntryCard entry={item} />
    </View>
  );

  function whenEmpty() {
    if (error) {
      return <ErrorNotice error={error} onRetry={journal.reload} />;
    }
    if (drafts.length > 0 && !isFiltered) {
      return null;
    }
    const message = t(`${pageId}.${isFiltered ? 'noMatch' : 'empty'}`);
    return journal.awaitsFirstSync ? (
      <LoadingState />
    ) : (
      <EmptyState icon="notebook-heart-outline" message={message} />
    );
  }

  const header = (
    <View style={styles.stack}>
      {isExpired && (
        <ErrorNotice
          error={{code: 'sign_in_required'}}
          message={t('signInPage.expired')}
        />
      )}
      {hasFilters && (
        <>
          <LabelledField
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            label={t(`${pageId}.search`)}
            onChangeText={setQuery}
            role="searchbox"
            value={query}
          />
          <ChoiceChips
            label={t('common.filter')}
            onChange={setKind}
            options={[null, ...ENTRY_KINDS].map((value) => ({
              value,
              label: t(`${pageId}.kinds.${value ?? 'all'}`),
            }))}
            value={kind}
          />
        </>
      )}
      <SyncStatus />
      {journal.hasRecovered && (
        <NoticeBanner icon="history" message={t(`${pageId}.recovered`)}>
          <ActionButton
            label={t('recoveredPage.title')}
            look="outlined"
            onPress={() => navigation.navigate('Recovered')}
          />
        </NoticeBanner>
      )}
      {drafts.length > 0 && (
        <SectionTitle>{t(`${pageId}.drafts`)}</SectionTitle>
      )}
      {drafts.map((draft) => (
        <EntryCard entry={draft} isDraft key={draft.id} />
      ))}
    </View>
  );

  return (
    <Page
      footer={
        <ActionButton
          icon="pencil-outline"
          label={t(`${pageId}.write`)}
          onPress={() => navigation.navigate('JournalEntry', {id: uuid.v4()})}
        />
      }
      scrolls={false}
      testID={pageId}>
      {entries || error ? (
        <FlatList
          ListEmptyComponent={whenEmpty()}
          ListHeaderComponent={header}
          contentContainerStyle={pageContent}
          data={error ? [] : entries}
          initialNumToRender={4}
          keyboardShouldPersistTaps="handled"
          maxToRenderPerBatch={4}
          onEndReached={journal.showMore}
          onEndReachedThreshold={1}
          renderItem={renderEntry}
          windowSize={5}
        />
      ) : (
        <View style={styles.waiting}>
          <LoadingState />
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  stack: {gap: SPACING},
  waiting: {flex: 1},
});
