import { HostConnection } from '../HostConnection';
import { createPageRoot } from '../pageRoot';
import { loadFonts } from '../surfaces/graphics';
import { HostPage } from './HostPage';

await loadFonts();
createPageRoot().render(<HostPage connection={new HostConnection()} />);
