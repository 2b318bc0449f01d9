const {
  hasWorkletTag,
  isCallableOnUiThread,
  isInWorklet
} = require('./workletAnalysis');

/** @type {(type?: import('typescript').Type) => import('typescript').Node | undefined} */
function getFunctionDeclaration(type) {
  return type?.getNonNullableType().getCallSignatures()[0]?.declaration;
}

/**
 * Jest and the preview run worklets on the JavaScript thread, where any call
 * succeeds. On a phone, a worklet that calls a plain function crashes.
 * @type {import('eslint').Rule.RuleModule}
 */
module.exports = {
  meta: {
    type: 'problem',
    messages: {
      plainCallee:
        "A worklet calls {{name}}, which is not a worklet. Add the 'worklet' directive, tag its type with @worklet, or use scheduleOnRN.",
      plainValue:
        "The expected type is tagged @worklet, but this function has no 'worklet' directive."
    }
  },
  create(context) {
    const { program, esTreeNodeToTSNodeMap } =
      context.sourceCode.parserServices;
    const checker = program.getTypeChecker();

    /** @type {(node: import('typescript').Node) => boolean} */
    function isPlainFunction(node) {
      const declaration = getFunctionDeclaration(
        checker.getTypeAtLocation(node)
      );
      return declaration !== undefined && !isCallableOnUiThread(declaration);
    }

    return {
      CallExpression({ callee }) {
        const calleeNode = esTreeNodeToTSNodeMap.get(callee);
        if (isInWorklet(calleeNode) && isPlainFunction(calleeNode)) {
          context.report({
            node: callee,
            messageId: 'plainCallee',
            data: { name: calleeNode.getText() }
          });
        }
      },
      'ObjectExpression > Property[method=false] > .value, CallExpression > .arguments, JSXAttribute > JSXExpressionContainer > .expression'(
        node
      ) {
        const valueNode = esTreeNodeToTSNodeMap.get(node);
        const expectedDeclaration = getFunctionDeclaration(
          checker.getContextualType(valueNode)
        );
        if (
          expectedDeclaration &&
          hasWorkletTag(expectedDeclaration) &&
          isPlainFunction(valueNode)
        ) {
          context.report({ node, messageId: 'plainValue' });
        }
      }
    };
  }
};
