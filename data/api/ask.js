import {
  askHistorySchema,
  askReplySchema,
  askStatusSchema,
} from '../../logic/api/ask';
import {request} from './client';

export const fetchAskStatus = (signal) =>
  request({url: '/ask/status', signal}, askStatusSchema);

export const postQuestion = (data, signal) =>
  request({method: 'post', url: '/ask', data, signal}, askReplySchema);

export const fetchAnswers = (before) =>
  request({url: '/ask/history', params: {before}}, askHistorySchema);

export const deleteAnswer = (id) =>
  request({method: 'delete', url: `/ask/history/${id}`});

export const postReport = (data) =>
  request({method: 'post', url: '/reports', data});
