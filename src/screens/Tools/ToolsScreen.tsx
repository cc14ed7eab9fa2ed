import type { ReactElement } from 'react';
import { MasterDetail } from '../../components/Layout/MasterDetail';
import { HolidaysScreen } from '../Holidays/HolidaysScreen';
import { ToolList } from './components/ToolList';

export const ToolsScreen = ({ children }: { children?: ReactElement }) => (
  <MasterDetail
    master={<ToolList />}
    detail={children}
    defaultDetail={<HolidaysScreen />}
  />
);

/** Puts the list of tools beside a tool's page in a wide layout. */
export const renderToolLayout = ({ children }: { children: ReactElement }) => (
  <ToolsScreen>{children}</ToolsScreen>
);
