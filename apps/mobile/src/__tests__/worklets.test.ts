/* On a tablet, a worklet that calls an ordinary function crashes the app. A browser hides that. */
import { expect, test } from "@jest/globals";
import { join, relative } from "node:path";
import ts from "typescript";

const ROOT = join(__dirname, "../../../..");
const RUNS_ON_UI_THREAD =
  /^(useAnimatedReaction|useAnimatedStyle|useDerivedValue|scheduleOnUI)$|^Gesture\.(?![^]*runOnJS\(true\))[^]*\.on\w+$/;
const LIBRARY_WORKLETS = /^(cancelAnimation|clamp|scheduleOnRN|withTiming|Easing\.\w+)$/;
/** Built-in objects, Skia's host objects and shared values exist on both threads. */
const ON_BOTH_THREADS =
  /typescript\/lib\/lib\.es|@types\/node|react-native-skia\/.*\/skia\/types\/|reanimated\/.*commonTypes/;

const isMarked = (node) => node?.body?.statements?.[0]?.expression?.text === "worklet";
const isWorklet = (node) =>
  isMarked(node) ||
  (ts.isArrowFunction(node) &&
    ts.isCallExpression(node.parent) &&
    RUNS_ON_UI_THREAD.test(node.parent.expression.getText()));

test("every function that a gesture, a reaction or an animated style reaches is a worklet", () => {
  const { fileNames, options } = ts.getParsedCommandLineOfConfigFile(
    join(ROOT, "tsconfig.json"),
    {},
    ts.sys,
  );
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const calls = [];

  function declarationOf(callee) {
    const symbol = checker.getSymbolAtLocation(callee);
    return (symbol.flags & ts.SymbolFlags.Alias ? checker.getAliasedSymbol(symbol) : symbol)
      .declarations[0];
  }

  function isSafe({ expression: callee }, worklet) {
    const declaration = declarationOf(callee);
    const { fileName } = declaration.getSourceFile();
    if (fileName.includes("node_modules"))
      return ON_BOTH_THREADS.test(fileName) || LIBRARY_WORKLETS.test(callee.getText());
    if (ts.findAncestor(declaration.parent, isWorklet)) return true;
    // A worklet captures what it calls where it is defined, so it cannot call one defined below it.
    const isDefinedInTime =
      fileName !== worklet.getSourceFile().fileName || declaration.pos < worklet.pos;
    return isDefinedInTime && isMarked(declaration.initializer ?? declaration);
  }

  function visit(node, worklet) {
    if (worklet && ts.isCallExpression(node)) {
      calls.push({
        call: `${relative(ROOT, node.getSourceFile().fileName)}: ${node.expression.getText()}`,
        isSafe: isSafe(node, worklet),
      });
    }
    node.forEachChild((child) => visit(child, worklet ?? (isWorklet(node) ? node : undefined)));
  }

  for (const name of fileNames) visit(program.getSourceFile(name));
  expect(calls.length).toBeGreaterThan(200);
  expect(calls.filter((each) => !each.isSafe)).toEqual([]);
});
