import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

const LANGUAGES = { kt: 'kotlin', swift: 'swift', js: 'JavaScript' };

export const parseSource = ({ file, text }) =>
  parse(LANGUAGES[file.split('.').at(-1)], text).root();

export const findKind = (node, kind) => node.findAll({ rule: { kind } });
