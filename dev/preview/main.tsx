import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createAppStores } from '../../src/stores/createAppStores';
import { createPreviewServices } from './createPreviewServices';
import { PreviewPanel } from './panel/PreviewPanel';
import { createPreviewControls } from './previewControls';
import './fonts.css';

const stores = createAppStores(createPreviewServices());
await stores.database.openDatabase();
window.tilthPreview = createPreviewControls(stores);

const appElement = document.getElementById('app');
if (appElement) {
  createRoot(appElement).render(<App stores={stores} />);
}

// The panel exists when this page is shown in the phone frame of index.html.
const panelElement = window.parent.document.getElementById('panel');
if (panelElement) {
  createRoot(panelElement).render(
    <PreviewPanel controls={window.tilthPreview} />,
  );
}
