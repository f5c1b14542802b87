import type { CloudService } from './cloud';

/** The browser has no private cloud. The phones' twins of this file do. */
export const platformCloud: CloudService | null = null;
