const {format} = require('node:util');

const errors = [];
console.error = (...parts) => errors.push(new Error(format(...parts)));

// A test that expects an error spies on console.error.
afterEach(() => {
  const [first] = errors.splice(0);
  if (first) {
    throw first;
  }
});

// react-native-notifier draws its own empty toast before ours, and has no option against it.
const {warn} = console;
console.warn = (message, ...details) =>
  /^SafeAreaView has been deprecated/.test(message) ||
  warn(message, ...details);
