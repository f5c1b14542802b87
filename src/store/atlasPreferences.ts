import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { PlaceOrder } from '../lib/summary/arrange';

interface AtlasPreferences {
  order: PlaceOrder;
  /** The offline chart, even where Google Maps could be shown. */
  prefersChart: boolean;
}

export const useAtlasPreferences = create<AtlasPreferences>()(
  persist((): AtlasPreferences => ({ order: 'visits', prefersChart: false }), {
    name: 'atlas',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
