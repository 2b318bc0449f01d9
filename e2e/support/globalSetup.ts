import { buildAddon } from '../../dev/addon/buildAddon';

export default buildAddon;
