import useStrings from '../../components/hooks/useStrings';
import Page from '../../components/layout/Page';
import Caption from '../../components/text/Caption';
import LibraryStatus from '../Pray/LibraryStatus';
import useLibrary from '../Pray/useLibrary';
import PlanCard from './PlanCard';

const pageId = 'plansPage';

export default function PlansPage() {
  const {t} = useStrings();
  const list = useLibrary('planList');
  return (
    <Page testID={pageId}>
      <LibraryStatus {...list} />
      {list.content?.map((plan) => (
        <PlanCard
          detail={plan.adaptedFrom}
          key={plan.id}
          kicker={plan.topic}
          plan={plan}
          testID={`${pageId}.plan.${plan.id}`}
        />
      ))}
      <Caption>{t(`${pageId}.modelWritten`)}</Caption>
    </Page>
  );
}
