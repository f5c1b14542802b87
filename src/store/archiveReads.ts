import { recordTypes } from '../lib/records/types';
import { readCruiseContents } from '../services/archives/readContents';
import { defineRead } from './readCache';

export const cruiseContentsRead = defineRead(recordTypes, readCruiseContents);
