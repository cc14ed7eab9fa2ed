import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { selectLanguage } from '../src/redux/slices/settingsSlice';
import { emulatePhoneBehaviour } from './browser/phoneBehaviour';
import { PreviewController } from './browser/PreviewController';
import { createPreviewHandle } from './browser/previewHandle';
import { takePreviewOptions } from './browser/previewOptions';
import { ControlPanel } from './panel/ControlPanel';
import { SystemBanner } from './panel/SystemBanner';
import './preview.css';

emulatePhoneBehaviour();

const controller = new PreviewController(takePreviewOptions());
const preview = createPreviewHandle(controller);
const { phone, store, options } = controller;

createRoot(document.getElementById('root')!).render(
  <App services={phone.services} />,
);

createRoot(document.getElementById('tools')!).render(
  <>
    <SystemBanner phone={phone} />
    {options.panel !== 'off' && (
      <ControlPanel controller={controller} preview={preview} />
    )}
  </>,
);

store.subscribe(() => {
  const state = store.getState();
  const languageTag = selectLanguage(state) === 'zh' ? 'zh-CN' : 'en';
  if (document.documentElement.lang !== languageTag) {
    document.documentElement.lang = languageTag;
  }
  if (state.app.routeName !== null) {
    window.preview = preview;
  }
});
