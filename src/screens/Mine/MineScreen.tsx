import { MasterDetail } from '../../components/Layout/MasterDetail';
import { useIsWide } from '../../hooks/useAppWidth';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { LegalPage } from '../Legal/LegalPage';
import { LicencesPage } from '../Legal/LicencesPage';
import { CheckupPage } from './checkup/CheckupPage';
import { DiagnosticsPage } from './components/DiagnosticsPage';
import { SettingsPage } from './components/SettingsPage';
import { MINE_PAGE_IDS, type MinePageId } from './minePages';

const DEFAULT_PAGE_ID = 'checkup';

const renderPage = (pageId: MinePageId, onBack?: () => void) => {
  switch (pageId) {
    case 'checkup':
      return <CheckupPage onBack={onBack} />;
    case 'diagnostics':
      return <DiagnosticsPage onBack={onBack} />;
    case 'licences':
      return <LicencesPage onBack={onBack} />;
    default:
      return <LegalPage key={pageId} page={pageId} onBack={onBack} />;
  }
};

export const MineScreen = () => {
  const { selectedId, selectDetail, onDetailBack } = useDetailSelection();
  const isWide = useIsWide();
  const pageId = MINE_PAGE_IDS.find(id => id === selectedId);
  return (
    <MasterDetail
      master={
        <SettingsPage
          selectedId={isWide ? (pageId ?? DEFAULT_PAGE_ID) : undefined}
          onSelect={selectDetail}
        />
      }
      detail={pageId && renderPage(pageId, onDetailBack)}
      defaultDetail={renderPage(DEFAULT_PAGE_ID)}
    />
  );
};
