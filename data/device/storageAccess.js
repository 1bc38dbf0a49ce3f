// A phone always has its storage to itself. The browser's twin may not.

/** Calls `onProblem` with `storage_unavailable` or `other_tab`. */
export function watchStorageAccess(_onProblem) {}

export function takeOverStorage() {}
