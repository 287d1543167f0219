import { readCompendium } from './readCompendium.js';
import {
  readAugsburg,
  readBaptistCatechism,
  readDort,
} from './readJsonCreeds.js';
import { readSchaff } from './readSchaff.js';

const compendium = name => ['creeds', `${name}.yaml`, readCompendium];
const baptist = name => [
  'creeds-dort-baptist',
  `${name}-catechism.json`,
  readBaptistCatechism,
];
const schaff = (...parts) => [
  'creeds-schaff',
  'creeds2.xml',
  readSchaff(...parts),
];

// prettier-ignore
const ROWS = {
  creed: [
    ['apostles', 'The Apostles’ Creed', 'c. 700', 'whole', schaff(['iv.i.i.i-p12', 'iv.i.i.i-p13', 'iv.i.i.i-p16'], '\n\n')],
    ['nicene', 'The Nicene Creed', '381', 'whole', compendium('nicene-creed')],
    ['chalcedon', 'The Definition of Chalcedon', '451', 'whole', schaff(['iv.i.iii-p13.5', 'iv.i.iii-p21.8'], ' ')],
    ['athanasian', 'The Athanasian Creed', 'c. 500', 'whole', compendium('athanasian-creed')],
  ],
  catechism: [
    ['heidelberg', 'Heidelberg Catechism', '1563', 'question', compendium('heidelberg-catechism')],
    ['wsc', 'Westminster Shorter Catechism', '1647', 'question', compendium('wsc')],
    ['wlc', 'Westminster Larger Catechism', '1647', 'question', compendium('wlc')],
    ['baptist', 'The Baptist Catechism', '1695', 'question', baptist('1695-baptist')],
    ['children', 'Catechism for Young Children', '1840', 'question', compendium('catechism-young-children')],
    ['puritan', 'Spurgeon’s Puritan Catechism', '1855', 'question', baptist('puritan')],
  ],
  confession: [
    ['augsburg', 'Augsburg Confession', '1530', 'article', ['creeds-augsburg', 'ac.json', readAugsburg]],
    ['belgic', 'Belgic Confession', '1561', 'article', compendium('belgic-confession')],
    ['articles', 'Thirty-nine Articles of Religion', '1571', 'article', compendium('39-articles')],
    ['dort', 'Canons of Dort', '1619', 'article', ['creeds-dort-baptist', 'canons-of-dort.json', readDort]],
    ['wcf', 'Westminster Confession of Faith', '1646', 'section', compendium('wcf')],
    ['london', 'Second London Baptist Confession', '1689', 'section', compendium('1689-confession')],
    ['abstract', 'Abstract of Principles', '1858', 'article', compendium('1858-abstract-of-principles')],
  ],
  directory: [
    ['directory', 'The Directory for Family Worship', '1647', 'section', compendium('directory-for-family-worship')],
  ],
};

export const DOCUMENTS = Object.entries(ROWS).flatMap(([kind, rows]) =>
  rows.map(([id, title, year, noun, [source, file, readUnits]]) => ({
    about: { id, kind, title, year, noun },
    source,
    file,
    readUnits,
  })),
);
