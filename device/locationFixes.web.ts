/** In a browser, expo-location mixes up its own watch ids with the browser's, and can lose every fix. */
export async function watchFixes(onFix: (fix: GeolocationCoordinates) => void) {
  const options = { enableHighAccuracy: true, maximumAge: 10_000 };
  const id = navigator.geolocation.watchPosition(({ coords }) => onFix(coords), null, options);
  return { remove: () => navigator.geolocation.clearWatch(id) };
}
