import type { DeviceInfo } from '../../services/device/DeviceService';
import type { DiagnosticEntry } from '../../types/deviceData';
import { selectDiagnostics } from '../slices/deviceSlice';
import type { AppThunk } from '../types';
import { logDiagnostic } from './deviceData';

const OS_NAMES = { android: 'Android', ios: 'iOS' };

export const formatVersions = (info: DeviceInfo): string =>
  `Cungui ${info.appVersion} (${info.buildNumber}), ${OS_NAMES[info.os]} ${info.osVersion}`;

/** Times are in UTC, because a local offset would disclose the user's region. */
const formatEntry = ({ at, code, routeName }: DiagnosticEntry): string =>
  `${new Date(at).toISOString()} ${code} ${routeName ?? '-'}`;

/** Resolves to false when the share sheet cannot be opened. */
export const shareDiagnostics =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { services: { device, files } }) => {
    const lines = [
      formatVersions(device.getInfo()),
      ...selectDiagnostics(getState()).map(formatEntry),
    ];
    try {
      await files.shareText(lines.join('\n'));
      return true;
    } catch {
      dispatch(logDiagnostic('systemCallFailed'));
      return false;
    }
  };
