import { Platform } from 'react-native';

declare const CanvasKitInit: () => Promise<unknown>;

/** A script element keeps canvaskit.js out of the module graph; its require('fs') fails on phones. */
export async function loadCanvasKit(): Promise<void> {
  if (Platform.OS !== 'web') return;
  await new Promise((onload, onerror) => {
    const script = document.createElement('script');
    document.head.append(
      Object.assign(script, { src: '/canvaskit/canvaskit.js', onload, onerror }),
    );
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
