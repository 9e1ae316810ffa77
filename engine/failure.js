/** Only an error's name and message reach the app, where services/engine gives some names a class again. */
export const failAs = (name) => (cause) => {
  throw Object.assign(new Error(cause?.message ?? String(cause)), { name });
};
