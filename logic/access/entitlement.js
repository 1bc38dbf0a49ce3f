export const NO_ENTITLEMENT = {source: 'none', expiresAt: null};

/** Whether an entitlement still gives the paid tier at the Date `now`. */
export const isEntitled = ({expiresAt}, now) =>
  expiresAt !== null && new Date(expiresAt) > now;

/** Of the entitlements in force at `now`, the one that lasts longest. */
export const longestEntitlement = (entitlements, now) =>
  entitlements
    .filter((entitlement) => isEntitled(entitlement, now))
    .sort((a, b) => new Date(b.expiresAt) - new Date(a.expiresAt))[0] ??
  NO_ENTITLEMENT;

/** A church's plan covers the whole of its last day, in UTC. */
export const churchEntitlement = (activeUntil) => ({
  source: 'church',
  expiresAt: `${activeUntil}T23:59:59.999Z`,
});
