const THREADS = [
  [
    { persona: 'guide', passageRef: 'PSA.1.3' },
    'Why a tree by streams of water?',
  ],
  [{ persona: 'teacher' }, 'What is providence?'],
];

export const study = async account => {
  for (const [thread, question] of THREADS) {
    await account.study.answer(await account.study.ask(thread, question), 'en');
  }
};
