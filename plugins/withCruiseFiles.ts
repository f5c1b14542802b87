import type { ExpoConfig } from 'expo/config';

import { CRUISE_FILE, EXPORT_MIME_TYPE } from '../src/lib/archive/fileNames';

/** The same in every build, so that all of them know each other's files. */
const CRUISE_TYPE = 'app.cruisejournal.cruise';

// Android's content addresses often have no extension, and messengers relabel what they don't know.
const ANDROID_TYPES = [
  CRUISE_FILE.mimeType,
  EXPORT_MIME_TYPE,
  'application/x-zip-compressed',
  'application/octet-stream',
];

/** Lets other apps hand over cruise files and exports: by a tap on the file, or from the share sheet. */
export function withCruiseFiles(config: ExpoConfig): ExpoConfig {
  return {
    ...config,
    ios: {
      ...config.ios,
      infoPlist: {
        ...config.ios?.infoPlist,
        UTExportedTypeDeclarations: [
          {
            UTTypeIdentifier: CRUISE_TYPE,
            UTTypeDescription: 'Cruise',
            // Not public.zip-archive, or the Files app would unpack it on a tap.
            UTTypeConformsTo: ['public.data', 'public.content'],
            UTTypeTagSpecification: {
              'public.filename-extension': [CRUISE_FILE.extension],
              'public.mime-type': [CRUISE_FILE.mimeType],
            },
          },
        ],
        CFBundleDocumentTypes: [
          { CFBundleTypeName: 'Cruise', LSItemContentTypes: [CRUISE_TYPE], LSHandlerRank: 'Owner' },
          { CFBundleTypeName: 'ZIP', LSItemContentTypes: ['public.zip-archive'], LSHandlerRank: 'Alternate' },
        ].map((type) => ({ ...type, CFBundleTypeRole: 'Viewer' })),
        // iOS then hands over a copy, which needs no security scope.
        LSSupportsOpeningDocumentsInPlace: false,
      },
    },
    android: {
      ...config.android,
      intentFilters: [
        ...(config.android?.intentFilters ?? []),
        {
          action: 'VIEW',
          category: ['DEFAULT'],
          data: ANDROID_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
        },
      ],
    },
    plugins: [
      ...(config.plugins ?? []),
      ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: ANDROID_TYPES } }],
    ],
  };
}
