import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import headingFontUrl from '../../src/assets/fonts/Bitter-Bold.ttf?url';
import { createAppStores } from '../../src/stores/createAppStores';
import { createPreviewServices } from './createPreviewServices';
import { PreviewPanel } from './panel/PreviewPanel';
import { createPreviewControls } from './previewControls';

document.fonts.add(new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`));
document.fonts.add(new FontFace('Bitter-Bold', `url(${headingFontUrl})`));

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
