import {use} from 'react';
import {StyleSheet, View} from 'react-native';

import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import ResultList from './ResultList';
import SearchBox from './SearchBox';
import SearchState, {BusyContext} from './SearchState';

function BusyArea(props) {
  return <View aria-busy={use(BusyContext)} style={styles.fill} {...props} />;
}

export default function SearchPage(props) {
  const {navigation, route} = props;

  return (
    <SearchState firstTranslationId={route.params?.translationId}>
      <PageHeader onBack={navigation.goBack}>
        <SearchBox />
      </PageHeader>
      <Page scrolls={false} testID="searchPage">
        <BusyArea>
          <ResultList />
        </BusyArea>
      </Page>
    </SearchState>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
