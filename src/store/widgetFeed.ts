import { create } from 'zustand';

import type { Feed } from '../lib/widgets/feed';

interface WidgetFeedState {
  /** What the widgets were last given. Null until the first one is built, just after start-up. */
  feed: Feed | null;
  /** Why the last refresh failed, if it did. */
  failure: unknown;
}

export const useWidgetFeed = create<WidgetFeedState>(() => ({ feed: null, failure: null }));
