import { HostConnection } from '../HostConnection';
import { createPageRoot } from '../pageRoot';
import { createContainerServices } from '../services/previewServices';
import { observeForeground } from './foreground';
import { loadCanvasKit, loadFonts } from './graphics';

/** react-native-web derives `AppState` from the Page Visibility API. */
function setAppState(isForeground: boolean): void {
  Object.defineProperty(document, 'visibilityState', {
    configurable: true,
    value: isForeground ? 'visible' : 'hidden'
  });
  document.dispatchEvent(new Event('visibilitychange'));
}

await Promise.all([loadCanvasKit(), loadFonts()]);
const { ContainerRoot } =
  await import('@braidlight/client/src/app/ContainerRoot');

const connection = new HostConnection();
const services = await createContainerServices(connection);
createPageRoot().render(<ContainerRoot services={services} />);
observeForeground(connection, setAppState);
