import type { AppStores } from '../../src/stores/createAppStores';
import { createFarmSample } from '../samples/farmSample';
import { GARDEN_SAMPLE } from '../samples/gardenSample';
import { loadSample } from '../samples/loadSample';
import { loadRecipeSample } from '../samples/recipeSample';
import { addSamplePhotos } from './files/addSamplePhotos';

export type SampleName = 'garden' | 'farm';

/** What the preview's side panel and the browser tests can do to the app. */
export interface PreviewControls {
  stores: AppStores;
  loadSample(name: SampleName): Promise<void>;
}

declare global {
  interface Window {
    tilthPreview: PreviewControls;
  }
}

export function createPreviewControls(stores: AppStores): PreviewControls {
  return {
    stores,
    async loadSample(name) {
      await loadSample(
        stores,
        name === 'garden' ? GARDEN_SAMPLE : createFarmSample(),
      );
      await addSamplePhotos(stores);
      await loadRecipeSample(stores);
    },
  };
}
