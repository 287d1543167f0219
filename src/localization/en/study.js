export default {
  title: 'AI Study',
  purpose: 'Help that points back to Scripture',
  caution:
    'An answer can be wrong. Open the passages and weigh it against them.',
  privacy:
    'Your server can read what you ask. Your prayers and journal are never sent with it.',
  choose: 'Choose an assistant',
  assistant: 'Assistant',
  personas: {
    guide: {
      name: 'Guide',
      about: 'Plain answers if you are new to the Bible',
      first: 'What is the gospel?',
      second: 'Who was Moses?',
    },
    teacher: {
      name: 'Teacher',
      about: 'Doctrine, with the creeds and catechisms',
      first: 'What is providence?',
      second: 'What is the church?',
    },
    words: {
      name: 'Word study',
      about: 'The Greek and Hebrew behind a verse',
      first: 'What does “mercy” mean?',
      second: 'What does “redemption” mean?',
    },
  },
  explain: 'What does this passage mean?',
  askAbout: 'Ask about this',
  suggestions: 'Try asking',
  threads: 'Your conversations',
  noThreads:
    'Conversations are saved here, so you can read them again offline.',
  remove: 'Delete “{{title}}”',
  removed: 'Conversation deleted',
  question: 'Your question',
  send: 'Send',
  tooLong: 'A question can have up to {{most}} characters.',
  searching: 'Searching the Scriptures…',
  needsConnection: 'Study help needs a connection',
  kept: 'Your question is saved.',
  overLimit: 'You have reached this hour’s limit. Your question is saved.',
  from: {
    library: 'From the library, not from a model',
    model: 'Written by an AI model, which can be wrong',
  },
  readOn: 'Read it in context',
};
