import punycode from 'punycode.js';
import { MAX_OF_A_KIND } from '../../constants/focus.js';
import { Refusal } from '../Refusal.js';

const MAX_TYPED = 4096;
const MAX_HOST = 253;
const HOST = /^([a-z\d]([a-z\d-]{0,61}[a-z\d])?\.)+([a-z]{2,}|xn--[a-z\d-]+)$/;

// Spaces separate addresses ("a.com b.com") or have strayed into one ("you tube. com").
const splitAddresses = text => {
  const pieces = text
    .replace(/\s+/g, ' ')
    .replace(/ ?(\.|:\/\/) ?/g, '$1')
    .replace(/ \/ ?/g, '/')
    .split(/[,;]? /);
  return pieces.slice(0, -1).some(piece => piece.includes('.'))
    ? pieces
    : [pieces.join('')];
};

const toDomain = address => {
  const host = punycode.toASCII(
    address
      .replace(/^https?:\/\//, '')
      .split(/[/?#]/)[0]
      .replace(/\.?(:\d+)?$/, '')
      // Whoever names the mobile or www site means all of it.
      .replace(/^(www|m|\*)\.(?=.+\.)/, ''),
  );
  if (/^[a-z\d-]+$/.test(host)) {
    throw new Refusal('focus.errors.noEnding');
  }
  if (host.length > MAX_HOST || !HOST.test(host)) {
    throw new Refusal('focus.errors.notASite');
  }
  return host;
};

/** The domains with those that `typed` names, however it was written or pasted. */
export const addDomains = (domains, typed) => {
  if (typed.length > MAX_TYPED) {
    throw new Refusal('focus.errors.notASite');
  }
  const text = typed.normalize('NFKC').trim().toLowerCase();
  const added = text ? splitAddresses(text).map(toDomain) : [];
  const all = [...new Set([...domains, ...added])];
  if (all.length > MAX_OF_A_KIND) {
    throw new Refusal('focus.errors.tooMany', { max: MAX_OF_A_KIND });
  }
  return all;
};

export const describeDomain = domain => punycode.toUnicode(domain);
