import { version } from '@braidlight/client/package.json';
import type {
  CommonServices,
  ContainerServices,
  PluginServices
} from '@braidlight/client/src/app/services';

import type { HostConnection } from '../HostConnection';
import {
  chooseFiles,
  createDroppedFileQueue,
  downloadFiles
} from './fileTransfer';
import { PreviewFileSystem } from './PreviewFileSystem';
import { createRemoteAudioUnit } from './remoteAudioUnit';
import { createRemoteKeyValueStorage } from './remoteKeyValueStorage';

async function createCommonServices(
  connection: HostConnection
): Promise<CommonServices & { fileSystem: PreviewFileSystem }> {
  const fileSystem = new PreviewFileSystem(connection);
  return {
    fileSystem,
    keyValueStorage: await createRemoteKeyValueStorage(connection),
    createUuid: () => crypto.randomUUID(),
    shareFiles: (paths) => downloadFiles(fileSystem, paths)
  };
}

export async function createPluginServices(
  connection: HostConnection
): Promise<PluginServices> {
  return {
    ...(await createCommonServices(connection)),
    audioUnit: await createRemoteAudioUnit(connection)
  };
}

export async function createContainerServices(
  connection: HostConnection
): Promise<ContainerServices> {
  const services = await createCommonServices(connection);
  return {
    ...services,
    incomingFiles: createDroppedFileQueue(services.fileSystem),
    pickFiles: () => chooseFiles(services.fileSystem),
    openUrl(url) {
      window.open(url, '_blank', 'noopener');
      return Promise.resolve();
    },
    isOnline: async () =>
      navigator.onLine &&
      !(await connection.callHost((host) => host.getSettings())).isOffline,
    appVersion: { version, buildNumber: '1' }
  };
}
