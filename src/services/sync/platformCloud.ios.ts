import { requireNativeModule } from 'expo';

import type { CloudService } from './cloud';
import { type ICloudFiles, iCloud } from './iCloud';

export const platformCloud: CloudService | null = iCloud(() =>
  requireNativeModule<ICloudFiles>('ICloudFiles'),
);
