export const FREE_ASKS_A_DAY = 3;
export const PAID_ASKS_A_DAY = 30;
export const FREE_PRAYER_OPENS_A_DAY = 3;
