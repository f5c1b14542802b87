import { plainLocales } from '../../src/i18n/locale';
import { createWording } from '../../src/i18n/wording';
import { ANCHOR, DIAL, inks } from '../../src/lib/widgets/dial';
import { FEED_KEY, FEED_VERSION } from '../../src/lib/widgets/feed';
import { emptyFace } from '../../src/services/widgets/idleFaces';
import { type Scheme, palettes } from '../../src/theme/palettes';
import { casesIn } from './cases';

const literal = (value: unknown): string => JSON.stringify(value).replaceAll(',', ', ');

function inksOf(scheme: Scheme): string {
  const colours = inks.map((ink) => `    ${ink}: Color(hex: 0x${palettes[scheme][ink].slice(1)})`);
  return `  static let ${scheme} = Inks(\n${colours.join(',\n')}\n  )`;
}

function wordsIn(language: 'en' | 'de'): string {
  const wording = createWording(plainLocales[language]);
  return `  static let ${language} = Words(
    name: ${JSON.stringify(wording.t('widgets.gallery.name'))},
    summary: ${JSON.stringify(wording.t('widgets.gallery.description'))},
    exampleJSON: #"${JSON.stringify(casesIn(wording)['In port'])}"#,
    emptyJSON: #"${JSON.stringify(emptyFace(wording))}"#
  )`;
}

/** The dial's geometry, its colours and the few words that the extension needs without a feed. */
export function swiftConstants(): string {
  return `// Written by \`npm run build:widgets\` from the app's own definitions. Do not edit.

import SwiftUI

enum FeedFormat {
  static let version = ${FEED_VERSION}
  static let key = "${FEED_KEY}"
}

enum DialGeometry {
${Object.entries(DIAL)
  .map(
    ([name, value]) => `  static let ${name}: ${/ticks$|Every$/i.test(name) ? 'Int' : 'Double'} = ${value}`,
  )
  .join('\n')}
}

enum AnchorGeometry {
  static let stroke: Double = ${ANCHOR.stroke}
  static let arcs: [[Double]] = ${literal(ANCHOR.arcs)}
  static let lines: [[Double]] = ${literal(ANCHOR.lines)}
}

extension Inks {
${inksOf('light')}

${inksOf('dark')}
}

extension Words {
${wordsIn('en')}

${wordsIn('de')}
}
`;
}
