import { CRUISE_FILE } from '../../src/lib/archive/fileNames';
import { androidManifest, infoPlist, prebuiltText } from './prebuilt';

async function intentData(action: string) {
  const [activity] = (await androidManifest()).application[0].activity;
  return activity['intent-filter']
    .filter((filter) =>
      filter.action?.some(({ $ }) => $['android:name'] === `android.intent.action.${action}`),
    )
    .filter((filter) =>
      filter.category?.some(({ $ }) => $['android:name'] === 'android.intent.category.DEFAULT'),
    )
    .flatMap((filter) => (filter.data ?? []).map(({ $ }) => $));
}

it('makes iOS open cruise files in the app, as copies', () => {
  const { UTExportedTypeDeclarations, CFBundleDocumentTypes, LSSupportsOpeningDocumentsInPlace } =
    infoPlist();
  const [type] = UTExportedTypeDeclarations;
  expect(type.UTTypeTagSpecification['public.filename-extension']).toEqual([CRUISE_FILE.extension]);
  expect(CFBundleDocumentTypes).toMatchObject([
    { LSItemContentTypes: [type.UTTypeIdentifier], LSHandlerRank: 'Owner' },
    { LSItemContentTypes: ['public.zip-archive'], LSHandlerRank: 'Alternate' },
  ]);
  expect(LSSupportsOpeningDocumentsInPlace).toBe(false);
});

it.each([CRUISE_FILE.mimeType, 'application/zip', 'application/octet-stream'])(
  'makes Android offer the app for opening and for sharing %s',
  async (mimeType) => {
    expect(await intentData('VIEW')).toContainEqual({
      'android:scheme': 'content',
      'android:mimeType': mimeType,
    });
    expect(await intentData('SEND')).toContainEqual({ 'android:mimeType': mimeType });
  },
);

it("gives Android's share target the scheme by which it reaches the app", () => {
  expect(prebuiltText('android/app/src/main/res/values/strings.xml')).toMatch(
    /"share_into_scheme"[^>]*>cruisejournal</,
  );
});
