const { RuleTester } = require('eslint');
const { parser } = require('typescript-eslint');

const rule = require('../workletCallsRule');

const ruleTester = new RuleTester({
  languageOptions: {
    parser,
    parserOptions: {
      projectService: { allowDefaultProject: ['*.ts'] },
      tsconfigRootDir: __dirname
    }
  }
});

const DECLARATIONS = `
  function getPlainValue() { return 1; }
  function getWorkletValue() { 'worklet'; return 1; }
  interface Control {
    /** @worklet */
    tagged?: () => void;
    untagged?: () => void;
  }
  declare const control: Control;
`;

function createCase(name, code, messageId) {
  return {
    name,
    filename: 'example.ts',
    code: DECLARATIONS + code,
    ...(messageId && { errors: [{ messageId }] })
  };
}

ruleTester.run('worklet-calls', rule, {
  valid: [
    createCase(
      'a worklet calls a worklet',
      'useDerivedValue(() => getWorkletValue());'
    ),
    createCase(
      'a worklet calls a built-in',
      'useDerivedValue(() => Math.abs(1));'
    ),
    createCase(
      'a worklet calls a tagged type',
      'useDerivedValue(() => control.tagged?.());'
    ),
    createCase(
      'a plain function calls a plain function',
      'useMemo(() => getPlainValue());'
    ),
    createCase(
      'a tagged type receives a worklet',
      'const other: Control = { tagged: getWorkletValue };'
    )
  ],
  invalid: [
    createCase(
      'a function with the directive calls a plain function',
      "function runWorklet() { 'worklet'; getPlainValue(); }",
      'plainCallee'
    ),
    createCase(
      'an animated style calls a plain function',
      'useAnimatedStyle(() => getPlainValue());',
      'plainCallee'
    ),
    createCase(
      'a gesture callback calls a plain function',
      'usePanGesture({ onUpdate: () => getPlainValue() });',
      'plainCallee'
    ),
    createCase(
      'a worklet calls an untagged type',
      'useDerivedValue(() => control.untagged?.());',
      'plainCallee'
    ),
    createCase(
      'a tagged type receives a plain function',
      'const other: Control = { tagged: getPlainValue };',
      'plainValue'
    )
  ]
});
