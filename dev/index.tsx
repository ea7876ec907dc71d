import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { loadCanvasKit } from './loadCanvasKit';

// Skia reads global.CanvasKit at module evaluation, so DevApp is evaluated after loadCanvasKit.
// require replaces import() because Metro cannot serve a lazy chunk from outside the project root.
const DevApp = lazy(async () => {
  await loadCanvasKit();
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return { default: (require('./DevApp') as typeof import('./DevApp')).DevApp };
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
