import { ContainerRoot } from '@braidlight/client/src/app/ContainerRoot';

import { HostConnection } from '../HostConnection';
import { createPageRoot } from '../pageRoot';
import { createContainerServices } from '../services/previewServices';
import './accessibility';
import { observeForeground } from './foreground';
import { loadFonts } from './graphics';

/** react-native-web derives `AppState` from the Page Visibility API. */
function setAppState(isForeground: boolean): void {
  Object.defineProperty(document, 'visibilityState', {
    configurable: true,
    value: isForeground ? 'visible' : 'hidden'
  });
  document.dispatchEvent(new Event('visibilitychange'));
}

await loadFonts();
const connection = new HostConnection();
const services = await createContainerServices(connection);
createPageRoot().render(<ContainerRoot services={services} />);
observeForeground(connection, setAppState);
