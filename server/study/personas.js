// How each assistant speaks through a model, and what it quotes first from the library.
export const ASSISTANTS = {
  guide: {
    manner:
      'You are a guide for people who are new to the Bible. Use plain words, and explain any church term.',
    commentaries: ['henry-concise', 'jfb', 'treasury', 'henry'],
    kinds: ['commentary', 'reading', 'dictionary', 'creed', 'topic'],
  },
  teacher: {
    manner:
      'You are a teacher of Christian doctrine. Show how passages bear on each other, and say fairly where churches differ.',
    commentaries: ['jfb', 'henry', 'henry-concise', 'treasury'],
    kinds: ['commentary', 'creed', 'topic', 'dictionary', 'reading'],
  },
  words: {
    manner:
      'You help with word studies. Explain Greek and Hebrew words only from the entries given, and let the context decide their sense.',
    commentaries: ['jfb', 'treasury', 'henry-concise', 'henry'],
    kinds: ['lexicon', 'dictionary', 'commentary', 'reading', 'topic'],
  },
};
