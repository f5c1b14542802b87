import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withMainActivity } from 'expo/config-plugins';

const ADDITIONS = [
  { tag: 'intent-import', anchor: /^import android\.os\.Bundle$/, newSrc: 'import android.content.Intent' },
  {
    tag: 'intent-keep-latest',
    anchor: /^class MainActivity\b.*\{$/,
    newSrc: `  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
  {
    tag: 'intent-forget-replayed',
    anchor: /fun onCreate\(savedInstanceState: Bundle\?\) \{$/,
    newSrc: `    if (savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      setIntent(Intent.makeMainActivity(componentName))
    }`,
  },
];

/**
 * Android restores an app that it has killed with the intent that first opened it, and delivers the new one before
 * JavaScript listens. Left alone, a tap on a widget or a file would be lost, and an old file would open again.
 */
export function withLatestIntent(config: ExpoConfig): ExpoConfig {
  return withMainActivity(config, (mod) => {
    mod.modResults.contents = ADDITIONS.reduce(
      (src, addition) => CodeGenerator.mergeContents({ ...addition, src, offset: 1, comment: '//' }).contents,
      mod.modResults.contents,
    );
    return mod;
  });
}
