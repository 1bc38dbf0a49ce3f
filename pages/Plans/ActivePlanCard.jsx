import {useSelector} from 'react-redux';

import useStrings from '../../components/hooks/useStrings';
import SurfaceCard from '../../components/layout/SurfaceCard';
import {selectIsPaid} from '../../data/store/session';
import {selectPlanProgress} from '../../data/store/sync';
import {activePlan, nextPlanDay} from '../../logic/pray/plans';
import useLibrary from '../Pray/useLibrary';
import PlanCard from './PlanCard';
import PlansRow from './PlansRow';

const testID = 'activePlan';

function NextDayCard(props) {
  const {day, plan} = props;
  const {t} = useStrings();
  // This also stores a plan that was begun on another device.
  const {content} = useLibrary('plan', plan.id);
  return (
    <PlanCard
      detail={content?.days[day - 1].title}
      kicker={t('plansPage.next', {day})}
      plan={plan}
      testID={testID}
    />
  );
}

/** For Today: the next day of the plan under way, or the way to the plans. */
export default function ActivePlanCard() {
  const {content: plans = []} = useLibrary('planList');
  const progress = useSelector(selectPlanProgress);
  const isPaid = useSelector(selectIsPaid);
  const plan = activePlan(
    plans.filter(({freeTier}) => freeTier || isPaid),
    progress,
  );

  return plan ? (
    <NextDayCard
      day={nextPlanDay(progress[plan.id].completedDays)}
      plan={plan}
    />
  ) : (
    <SurfaceCard flush testID={testID}>
      <PlansRow />
    </SurfaceCard>
  );
}
