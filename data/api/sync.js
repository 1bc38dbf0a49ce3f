import {syncReplySchema} from '../../logic/api/sync';
import {request} from './client';

export const postSync = (data) =>
  request({method: 'post', url: '/sync', data}, syncReplySchema);
