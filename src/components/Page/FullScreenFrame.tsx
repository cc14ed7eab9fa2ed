import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../Layout/Flex';

/** Keeps a page that has no tab bar below it clear of the home bar. */
export const FullScreenFrame = ({ children }: { children: ReactNode }) => {
  const { bottom: paddingBottom } = useSafeAreaInsets();
  return (
    <Column fills style={{ paddingBottom }}>
      {children}
    </Column>
  );
};
