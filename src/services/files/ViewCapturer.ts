import type { RefObject } from 'react';
import type { View } from 'react-native';

/** The view needs a completed layout, a background and `collapsable={false}`. */
export type CaptureTarget = RefObject<View | null>;

export interface ViewCapturer {
  /** Writes a PNG to `targetPath`, which must not exist. */
  captureView(view: CaptureTarget, targetPath: string): Promise<void>;
}
