/** Without shared memory, write-ahead logging needs this. Only one tab holds the database anyway. */
export const LOCKING_MODE = 'EXCLUSIVE';
