import { FullScreenFrame } from '../../components/Page/FullScreenFrame';
import type { RootScreenProps } from '../../navigation/routes';
import { LegalPage } from './LegalPage';

export const LegalScreen = ({
  navigation,
  route,
}: RootScreenProps<'Legal'>) => (
  <FullScreenFrame>
    <LegalPage page={route.params.page} onBack={navigation.goBack} />
  </FullScreenFrame>
);
