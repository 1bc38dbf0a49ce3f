import {entitlementSchema} from '../../logic/api/billing';
import {
  administeredChurchSchema,
  myChurchesSchema,
} from '../../logic/api/church';
import {request} from './client';

const post = (path, data, schema) =>
  request({method: 'post', url: `/church/${path}`, data}, schema);

export const getChurches = () => request({url: '/church'}, myChurchesSchema);

export const postJoin = (form) => post('join', form, entitlementSchema);

export const postLeave = () => post('leave', {}, entitlementSchema);

export const postNewCode = (churchId) =>
  post(`${churchId}/code`, {}, administeredChurchSchema);
