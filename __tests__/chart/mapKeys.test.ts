import { withMaps } from '../../plugins/withMaps';

it('hands each platform its own key, and tells the app which have one', () => {
  jest.replaceProperty(process, 'env', {
    GOOGLE_MAPS_IOS_KEY: ' ',
    GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  } as any);
  expect(withMaps({ name: 'App', slug: 'app', extra: { other: 1 } })).toMatchObject({
    plugins: [['react-native-maps', { iosGoogleMapsApiKey: '', androidGoogleMapsApiKey: 'android-key' }]],
    extra: { other: 1, hasMapsKey: { ios: false, android: true } },
  });
});
