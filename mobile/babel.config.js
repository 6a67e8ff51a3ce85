// Left to itself, React Compiler reads a callback's `item.id` while drawing, when there may be no
// `item` yet.
const compiler = { environment: { enableTreatFunctionDepsAsConditional: true } };

module.exports = {
  presets: [["babel-preset-expo", { "react-compiler": compiler }]],
  // Metro handles the screens' import() itself; Jest needs it turned into require().
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
