/** React takes a stack trace of each element, for a debugger that no test opens. Its warnings stay. */
export const skipReactTracing = () => {
  Object.assign(console, {createTask: undefined, timeStamp: undefined});
  const trace = Error('react-stack-top-frame');
  globalThis.Error = new Proxy(Error, {
    apply: (make, _, given) =>
      given[0] === trace.message ? trace : make(...given),
  });
};
