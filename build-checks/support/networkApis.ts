import ts from "typescript";

const NETWORK_API_NAMES = ["fetch", "XMLHttpRequest", "WebSocket"];
const GLOBAL_OBJECT_NAMES = ["globalThis", "global", "window", "self"];

function isNonGlobalProperty(identifier: ts.Identifier): boolean {
  const { parent } = identifier;
  return (
    ts.isPropertyAccessExpression(parent) &&
    parent.name === identifier &&
    !GLOBAL_OBJECT_NAMES.includes(parent.expression.getText())
  );
}

/** Returns the network APIs that `content` references. `filePath`'s extension selects the syntax. */
export function findNetworkApis(filePath: string, content: string): string[] {
  const apiNames: string[] = [];

  function visitNode(node: ts.Node): void {
    if (
      ts.isIdentifier(node) &&
      NETWORK_API_NAMES.includes(node.text) &&
      !isNonGlobalProperty(node)
    ) {
      apiNames.push(node.text);
    }
    ts.forEachChild(node, visitNode);
  }

  visitNode(ts.createSourceFile(filePath, content, ts.ScriptTarget.Latest, true));
  return apiNames;
}
