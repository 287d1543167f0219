/** A file's address. Licensed content is listed with the pass that opens it. */
export const withPass = (url, pass) => (pass ? `${url}?pass=${pass}` : url);
