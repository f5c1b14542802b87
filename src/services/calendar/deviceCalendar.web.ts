import type { DeviceCalendar } from './calendar';

export const deviceCalendar: DeviceCalendar | null = null;
