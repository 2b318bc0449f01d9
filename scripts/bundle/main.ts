import { buildBundle } from './buildBundle';
import { CONTAINER_RULES, findViolations, PLUGIN_RULES } from './bundleRules';

for (const rules of [CONTAINER_RULES, PLUGIN_RULES]) {
  const bundle = buildBundle(rules.bundleName);
  console.log(
    `${rules.bundleName}.jsbundle: ${bundle.modulePaths.length} modules, ${bundle.bytecodeBytes} bytes`
  );
  for (const violation of findViolations(bundle, rules)) {
    console.error(violation);
    process.exitCode = 1;
  }
}
