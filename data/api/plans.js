import {planListSchema, planSchema} from '../../logic/api/plans';
import {request} from './client';

export const fetchPlans = (language) =>
  request({url: '/plans', params: {language}}, planListSchema);

export const fetchPlan = (language, id) =>
  request(
    {url: `/plans/${encodeURIComponent(id)}`, params: {language}},
    planSchema,
  );
