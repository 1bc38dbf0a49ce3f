import {postSync} from '../../data/api/sync';
import {userDatabase} from '../../data/database/userDatabase';
import {reconnected} from '../../data/store/appStatus';
import {sessionOpened} from '../../data/store/session';
import {AppError} from '../../logic/AppError';
import {toLists} from '../../logic/sync/collections';
import {startStore} from '../support/app/renderApp';

jest.mock('../../data/api/sync');

const NOTHING_NEW = {cursor: '0', more: false, refused: [], ...toLists([])};

let store;
let tries;

function serverIs(state) {
  postSync.mockImplementation(async () => {
    tries.push(Date.now());
    if (state === 'down') {
      throw new AppError('database_unavailable');
    }
    return NOTHING_NEW;
  });
}

/** The seconds between the tries of the next `seconds`, from `action` on. */
async function waitsAfter(action, seconds) {
  tries = [];
  store.dispatch(action);
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  return tries.slice(1).map((time, at) => (time - tries[at]) / 1000);
}

const signedIn = sessionOpened({id: 'reader', email: 'reader@example.org'});

beforeEach(async () => {
  store = await startStore();
  // Opening it waits for the disk, which the fake clock would outrun.
  await userDatabase();
  jest.useFakeTimers();
  serverIs('down');
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  [1, [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]],
  [0, [1, 2, 4, 8, 16, 32, 64, 128, 150, 150]],
])('waits double up to five minutes, at a draw of %d', async (draw, waits) => {
  jest.spyOn(Math, 'random').mockReturnValue(draw);
  expect((await waitsAfter(signedIn, 1200)).slice(0, 10)).toEqual(waits);
});

test('a reconnection cuts the wait short, and a success starts it anew', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  await waitsAfter(signedIn, 600);
  serverIs('up');
  await waitsAfter(reconnected(), 1);
  expect(tries).toHaveLength(1);
  serverIs('down');
  expect(await waitsAfter(reconnected(), 7)).toEqual([2, 4]);
});
