interface BundleRules {
  /** The entry file in packages/client, without ".js". */
  bundleName: string;
  /** Matched against module paths relative to the repository root. */
  forbiddenPathPatterns: readonly RegExp[];
  maxBytecodeBytes: number;
}

export interface Bundle {
  modulePaths: readonly string[];
  bytecodeBytes: number;
}

const DEVELOPMENT_PATH_PATTERNS = [
  /^(dev|e2e|scripts)\//,
  /^packages\/client\/test\//,
  /^packages\/.*\/__tests__\//,
  /node_modules\/react-native-web\//
];

export const CONTAINER_RULES: BundleRules = {
  bundleName: 'index',
  forbiddenPathPatterns: [
    ...DEVELOPMENT_PATH_PATTERNS,
    // Importing a spec throws in a target that does not implement it.
    /src\/specs\/Native(AudioUnit|ShareSheet)\.ts$/
  ],
  maxBytecodeBytes: Infinity
};

export const PLUGIN_RULES: BundleRules = {
  bundleName: 'index.plugin',
  forbiddenPathPatterns: [
    ...DEVELOPMENT_PATH_PATTERNS,
    /src\/specs\/NativeIncomingFiles\.ts$/,
    /node_modules\/@react-navigation\//,
    /node_modules\/@react-native-community\/netinfo\//,
    /node_modules\/@react-native-documents\/picker\//,
    /node_modules\/react-native-(safe-area-context|screens|share)\//
  ],
  // All instances in a host share the extension's memory limit.
  maxBytecodeBytes: 4_000_000
};

/** Returns one message for each rule that `bundle` breaks. */
export function findViolations(bundle: Bundle, rules: BundleRules): string[] {
  const violations = bundle.modulePaths
    .filter((modulePath) =>
      rules.forbiddenPathPatterns.some((pattern) => pattern.test(modulePath))
    )
    .map((modulePath) => `${rules.bundleName} must not contain ${modulePath}`);
  if (bundle.bytecodeBytes > rules.maxBytecodeBytes) {
    violations.push(
      `${rules.bundleName} must be at most ${rules.maxBytecodeBytes} bytes, got ${bundle.bytecodeBytes}`
    );
  }
  return violations;
}
