import ts from 'typescript';

const HELPERS = /\/(test|bench|chaos)\/.*(?<!\.test)\.js$/;
/** A helper has each of these, but so has something that returns no promise, such as a process. */
const AMBIGUOUS = ['kill', 'reply', 'resolve'];
const namesByProgram = new WeakMap();

/** The names of the helpers' methods that return a promise, in every class that has one so named. */
function promisingMethods(program) {
  const checker = program.getTypeChecker();
  const methods = program
    .getSourceFiles()
    .filter(file => HELPERS.test(file.fileName))
    .flatMap(file => file.statements.filter(ts.isClassDeclaration))
    .flatMap(({ members }) => members.filter(ts.isMethodDeclaration));
  const [promising, plain] = [new Set(), new Set(AMBIGUOUS)];
  for (const method of methods) {
    const result = checker.getSignatureFromDeclaration(method).getReturnType();
    if (result.flags & ts.TypeFlags.Any) continue;
    (result.getProperty('then') ? promising : plain).add(method.name.getText());
  }
  return new Set([...promising].filter(name => !plain.has(name)));
}

/**
 * Tests have no annotations, so a value that came in as a parameter has no type, and
 * `no-floating-promises` is blind to it. For calls with no type, this goes by name: a helper's
 * method that returns a promise, or a call that the same file awaits elsewhere.
 */
export const noUntypedFloatingPromises = {
  meta: { messages: { floating: '`{{callee}}` seems to return a promise. Await it.' } },
  create(context) {
    const { sourceCode } = context;
    const { program, getTypeAtLocation } = sourceCode.parserServices;
    if (!namesByProgram.has(program)) namesByProgram.set(program, promisingMethods(program));
    const methods = namesByProgram.get(program);
    const awaited = new Set();
    const dropped = [];
    return {
      'AwaitExpression > CallExpression': call => awaited.add(sourceCode.getText(call.callee)),
      'ExpressionStatement > CallExpression': call => dropped.push(call),
      'Program:exit'() {
        for (const node of dropped) {
          const callee = sourceCode.getText(node.callee);
          const seemsAsync = methods.has(node.callee.property?.name) || awaited.has(callee);
          if (seemsAsync && getTypeAtLocation(node).flags & ts.TypeFlags.Any) {
            context.report({ node, messageId: 'floating', data: { callee } });
          }
        }
      },
    };
  },
};
