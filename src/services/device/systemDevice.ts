import { Linking, Platform } from 'react-native';
import {
  getBuildNumber,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { DeviceService } from './DeviceService';

export const systemDevice: DeviceService = {
  getInfo: () => ({
    os: Platform.OS === 'android' ? 'android' : 'ios',
    osVersion: getSystemVersion(),
    appVersion: getVersion(),
    buildNumber: getBuildNumber(),
  }),
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  openAppSettings: () => Linking.openSettings(),
};
