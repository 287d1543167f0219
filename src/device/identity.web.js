// In this order, because each one's user agent also names those after it.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  ChromeOS: /CrOS/,
  Windows: /Windows/,
  Mac: /Mac/,
  Linux: /Linux/,
};

export const deviceName = [BROWSERS, SYSTEMS]
  .flatMap(
    names =>
      Object.keys(names).find(name => names[name].test(navigator.userAgent)) ??
      [],
  )
  .join(', ');
