const ts = require('typescript');

/** The worklets Babel plugin compiles the callbacks of these functions with no directive. */
const WORKLETIZING_CALLEE_PATTERN =
  /^(use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue|FrameCallback)|use(Tap|Pan|Pinch|Rotation|Fling|LongPress|Native|Manual|Hover)Gesture|with(Timing|Spring|Decay|Repeat)|(run|schedule)OnUI\w*)$/;

/** Language built-ins, and the libraries whose API exists on the UI thread. */
const UI_RUNTIME_PATH_PATTERN =
  /node_modules\/(typescript|react-native-(reanimated|worklets|gesture-handler)|@shopify\/react-native-skia)\//;

/** @type {(node: ts.SignatureDeclaration) => boolean} */
function hasWorkletDirective(node) {
  return node.body?.statements?.[0]?.expression?.text === 'worklet';
}

/** @type {(node: ts.SignatureDeclaration) => boolean} */
function isWorkletizedCallback(node) {
  const member = ts.isPropertyAssignment(node.parent) ? node.parent : node;
  const argument = ts.isObjectLiteralExpression(member.parent)
    ? member.parent
    : node;
  return (
    ts.isCallExpression(argument.parent) &&
    WORKLETIZING_CALLEE_PATTERN.test(argument.parent.expression.getText())
  );
}

/** @type {(node: ts.Node) => boolean} */
function isInWorklet(node) {
  const worklet = ts.findAncestor(
    node,
    (ancestor) =>
      ts.isFunctionLike(ancestor) &&
      (hasWorkletDirective(ancestor) || isWorkletizedCallback(ancestor))
  );
  return worklet !== undefined;
}

/**
 * A function type has no body for a directive, so its doc comment carries a `worklet` tag.
 * @type {(declaration: ts.Node) => boolean}
 */
function hasWorkletTag(declaration) {
  const documentedNode = ts.isFunctionTypeNode(declaration)
    ? declaration.parent
    : declaration;
  return ts
    .getJSDocTags(documentedNode)
    .some((tag) => tag.tagName.text === 'worklet');
}

/** @type {(declaration: ts.Node) => boolean} */
function isCallableOnUiThread(declaration) {
  return (
    UI_RUNTIME_PATH_PATTERN.test(declaration.getSourceFile().fileName) ||
    isInWorklet(declaration) ||
    hasWorkletTag(declaration)
  );
}

module.exports = { hasWorkletTag, isCallableOnUiThread, isInWorklet };
