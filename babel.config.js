module.exports = {
  // By default, React Compiler silently skips a component or hook that it cannot compile.
  presets: [['babel-preset-expo', { 'react-compiler': { panicThreshold: 'all_errors' } }]],
};
