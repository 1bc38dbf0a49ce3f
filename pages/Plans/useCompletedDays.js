import {useSelector} from 'react-redux';

import {selectPlanProgress} from '../../data/store/sync';

export default function useCompletedDays(planId) {
  return useSelector(selectPlanProgress)[planId]?.completedDays ?? [];
}
