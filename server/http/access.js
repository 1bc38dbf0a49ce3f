import {isEntitled} from '../../logic/access/entitlement.js';
import {findSession} from '../accounts/sessions.js';
import {findEntitlement} from '../billing/entitlements.js';
import {ApiError} from '../errors.js';

/** `public`, `optional`, `session` or `paid`, from the route's `config`. */
export const accessOf = ({config}) => config?.access ?? 'session';

async function authenticate(request, reply) {
  const access = request.is404 ? 'public' : accessOf(request.routeOptions);
  if (access === 'public') {
    return;
  }
  reply.header('cache-control', 'no-store');
  const {authorization} = request.headers;
  if (access === 'optional' && !authorization) {
    return;
  }
  const {db, now} = request.server;
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  const session = token && (await findSession(db, token, now()));
  if (!session) {
    reply.header('www-authenticate', 'Bearer');
    throw new ApiError(401, 'sign_in_required', 'Sign in to continue.');
  }
  request.user = {id: session.userId, email: session.email};
  request.tokenHash = session.tokenHash;
  if (access === 'paid') {
    await request.requirePaid();
  }
}

/** Routes need a session unless their `config.access` says otherwise. */
export function guardRoutes(app) {
  app.decorateRequest('user', null);
  app.decorateRequest('tokenHash', null);
  app.decorateRequest('isPaid', async function isPaid() {
    const now = app.now();
    return (
      this.user !== null &&
      isEntitled(await findEntitlement(app.db, this.user.id, now), now)
    );
  });
  app.decorateRequest('requirePaid', async function requirePaid() {
    if (!(await this.isPaid())) {
      throw new ApiError(
        402,
        'paid_tier_required',
        'This needs the paid tier.',
      );
    }
  });
  app.addHook('onRequest', authenticate);
}
