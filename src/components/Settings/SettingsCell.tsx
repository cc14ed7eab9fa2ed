import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { createStyles } from './Settings.styles';

/** Pads any content as one row of a `SettingsSection`. */
export const SettingsCell = ({ children }: { children: ReactNode }) => (
  <View style={useStyles(createStyles).cell}>{children}</View>
);
