import { HostConnection } from '../HostConnection';
import { createPageRoot } from '../pageRoot';
import { createPluginServices } from '../services/previewServices';
import './accessibility';
import { observeForeground } from './foreground';
import { loadCanvasKit, loadFonts } from './graphics';

await Promise.all([loadCanvasKit(), loadFonts()]);
const { PluginRoot } = await import('@braidlight/client/src/app/PluginRoot');

const connection = new HostConnection();
const services = await createPluginServices(connection);
const root = createPageRoot();

function renderPlugin(isVisible: boolean): void {
  root.render(<PluginRoot services={services} isVisible={isVisible} />);
}

renderPlugin(true);
observeForeground(connection, renderPlugin);
