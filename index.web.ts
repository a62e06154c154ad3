import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { registerRootComponent } from 'expo';

// Skia's module reads CanvasKit as it loads, so the app is imported only after it.
void LoadSkiaWeb({ locateFile: (file) => `/${file}` })
  .then(() => import('./src/shell/App'))
  .then(({ App }) => registerRootComponent(App));
