import { type Permission, PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

function getRequiredPermissions(): Permission[] {
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? [
        'android.permission.BLUETOOTH_SCAN',
        'android.permission.BLUETOOTH_CONNECT',
      ]
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

/** Prompts only for the permissions that are not granted yet. */
export async function requestAndroidPermissions(): Promise<void> {
  await PermissionsAndroid.requestMultiple(getRequiredPermissions());
}

export async function hasAndroidPermissions(): Promise<boolean> {
  const results = await Promise.all(
    getRequiredPermissions().map(permission =>
      PermissionsAndroid.check(permission),
    ),
  );
  return results.every(isGranted => isGranted);
}
