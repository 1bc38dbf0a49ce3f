const DAMAGE = /malformed|corrupt|not a database/i;

/** Whether SQLite failed because the file itself is damaged. */
export const isDamage = (error) => DAMAGE.test(error.message);
