import type { ExpoConfig } from 'expo/config';

/** What iOS shows when it asks. Android, and iOS for notifications, use the system's own words. */
const pt = {
  NSLocationWhenInUseUsageDescription: 'Sua localização vai para a portaria só quando você aciona o pânico.',
  NSCameraUsageDescription: 'A câmera tira a foto do seu perfil e as fotos das suas ocorrências.',
  NSPhotoLibraryUsageDescription:
    'Só as fotos que você escolher vão para o seu perfil ou para uma ocorrência.',
  NSPhotoLibraryAddUsageDescription: 'O QR code de um visitante só vai para as suas fotos se você o salvar.',
};

const en: typeof pt = {
  NSLocationWhenInUseUsageDescription:
    'Your location goes to the concierge only when you trigger the panic alarm.',
  NSCameraUsageDescription: 'The camera takes your profile photo and the photos of your occurrences.',
  NSPhotoLibraryUsageDescription: 'Only the photos that you choose go to your profile or to an occurrence.',
  NSPhotoLibraryAddUsageDescription: "A visitor's QR code goes to your photos only if you save it.",
};

export const locales = { 'pt-BR': { ios: pt }, en: { ios: en } };

/** The share sheet's "Save Image" needs it, and no plugin writes it. */
export const infoPlist = { NSPhotoLibraryAddUsageDescription: pt.NSPhotoLibraryAddUsageDescription };

/** Each of these adds every prompt that it could need, unless told `false`. */
export const permissionPlugins = [
  [
    'expo-location',
    {
      locationWhenInUsePermission: pt.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      locationFullAccuracyPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: pt.NSCameraUsageDescription,
      photosPermission: pt.NSPhotoLibraryUsageDescription,
      microphonePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  // Android draws only an icon's outline, which for the app's own is a blank disc.
  [
    'expo-notifications',
    { enableRemoteNotifications: false, icon: './assets/notification.png', color: '#7A3DB8' },
  ],
] satisfies ExpoConfig['plugins'];

/** Expo's template asks to draw over other apps, and the secure store's library for biometrics. */
export const blockedPermissions = ['SYSTEM_ALERT_WINDOW', 'USE_BIOMETRIC', 'USE_FINGERPRINT'].map(
  (name) => `android.permission.${name}`,
);
