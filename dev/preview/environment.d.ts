/// <reference types="vite/types/importMeta.d.ts" />

declare module '*?worker&url' {
  const url: string;
  export default url;
}

/** Defined by `/canvaskit.js`. */
declare function CanvasKitInit(): Promise<unknown>;

// TypeScript's DOM library leaves out AudioWorkletGlobalScope.
declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(
  name: string,
  processorClass: typeof AudioWorkletProcessor
): void;
