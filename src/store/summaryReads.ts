import { readForerunners } from '../services/summary/firsts';
import { readCoverPhoto, readPortRecord } from '../services/summary/portRecord';
import { readSpending } from '../services/summary/spending';
import { VOYAGE_TYPES } from './commonReads';
import { defineRead } from './readCache';

export const forerunnersRead = defineRead(VOYAGE_TYPES, readForerunners);
export const portRecordRead = defineRead([...VOYAGE_TYPES, 'excursion', 'entry', 'photo'], readPortRecord);
export const coverPhotoRead = defineRead(['entry', 'photo'], readCoverPhoto);
export const spendingRead = defineRead(['expense'], readSpending);
