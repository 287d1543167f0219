export default {
  "title": "Memorize",
  "review": "Review",
  "reviewNow": "Review now",
  "due_one": "{{count}} verse due",
  "due_other": "{{count}} verses due",
  "nothingDue": "Nothing due",
  "total_one": "{{count}} verse in all",
  "total_other": "{{count}} verses in all",
  "masteredCount_one": "{{count}} mastered",
  "masteredCount_other": "{{count}} mastered",
  "comingDays": "The coming days",
  "startReview": "Start review",
  "yourVerses": "Your verses",
  "search": "Search your verses",
  "shelves": {
    "label": "Show",
    "all": "All",
    "due": "Due",
    "mastered": "Mastered"
  },
  "none": {
    "found": "No verse matches. Try a book or a single word.",
    "due": "Nothing is due today.",
    "mastered": "A verse is mastered once its reviews are 90 days apart."
  },
  "stages": {
    "new": "New",
    "growing": "Taking root",
    "mastered": "Mastered"
  },
  "mastery": "Progress toward mastery",
  "dueToday": "Due today",
  "dueTomorrow": "Due tomorrow",
  "dueOn": "Due {{date}}",
  "emptyTitle": "No verses yet",
  "emptyText": "Start with a verse you love, or pick a set on a topic.",
  "addFirst": "Add your first verse",
  "goneTitle": "This verse is not in your list",
  "goneText": "You can add it again from Memorize.",
  "added": "{{passage}} added to memory",
  "removed": "{{passage}} removed",
  "menu": "Menu for {{passage}}",
  "showAll": "Show the whole passage",
  "showMore": "Show more ({{count}} left)",
  "readInContext": "Read in context",
  "oftenMissed": "Most often missed",
  "missedTimes_one": "{{word}}, missed {{count}} time",
  "missedTimes_other": "{{word}}, missed {{count}} times",
  "goal": "Goal {{value}}%",
  "mode": "Review mode",
  "modes": {
    "firstLetter": "First letter",
    "full": "Every letter",
    "missingWord": "Missing word",
    "speak": "Speak"
  },
  "prompts": {
    "firstLetter": "Type the first letter of each word",
    "full": "Type each word in full",
    "missingWord": "Choose the missing word",
    "speak": "Tap, then say the verse"
  },
  "nearbyCounts": "A nearby key counts too.",
  "wordCount": "{{position}} of {{total}} words · {{missed}} missed",
  "showWord": "Show word",
  "choices": "Choices",
  "verdicts": {
    "right": "{{label}}, right",
    "wrong": "{{label}}, not this one"
  },
  "goalMet": "Goal met",
  "notYet": "It is on its way",
  "missedWords": "Missed: {{words}}",
  "tryAgain": "Try it again",
  "nextVerse": "Next verse",
  "finish": "Finish",
  "roundDone": "Well done",
  "allReviewed": "Nothing more is due today.",
  "keepGoing": "Keep going",
  "speech": {
    "start": "Start listening",
    "stop": "Stop and check",
    "listening": "Listening",
    "takeYourTime": "Pause as long as you need, and tap when you are done.",
    "private": "Your voice stays on this device.",
    "download": "Download",
    "needsDownload": "To listen in this language, your device needs a one-time download.",
    "unavailable": "Speak is off: this device cannot recognize this language without sending your voice away.",
    "denied": "Speak is off until you allow the microphone and speech recognition in your settings.",
    "failed": "Listening was cut off, so nothing was graded. Tap to start again.",
    "heardNothing": "Nothing was heard. Check the microphone and try again."
  },
  "settings": {
    "title": "Review settings",
    "forNewVerses": "For new verses",
    "pattern": "Pattern",
    "goal": "Accuracy goal",
    "goalText": "A review passes with {{value}}% of the words right.",
    "apply_one": "Also use for {{count}} verse you have",
    "apply_other": "Also use for {{count}} verses you have",
    "applied_one": "{{count}} verse changed",
    "applied_other": "{{count}} verses changed"
  },
  "patterns": {
    "gradual": {
      "title": "Gradual",
      "text": "Comes back after 1, 3, 8, 22 days and more as you pass."
    },
    "daily": {
      "title": "Every day",
      "text": "Comes back the day after each review."
    },
    "everyFewDays": {
      "title": "Every few days",
      "text": "Comes back 3 days after each review."
    },
    "weekly": {
      "title": "Every week",
      "text": "Comes back 7 days after each review."
    }
  },
  "learn": {
    "title": "Learn",
    "first": "New to you? Learn it first",
    "read": "Read it",
    "readAloud": "Say it aloud a few times, with its reference",
    "fade": "Fill in the gaps",
    "recall": "Now from memory",
    "whole": "All of it together",
    "reference": "And its reference",
    "part": "Part {{part}} of {{parts}}",
    "parts": "Go to a part",
    "showHints": "Show first letters",
    "hideHints": "Hide first letters",
    "done": "{{passage}} is planted",
    "doneText": "Reviews will bring it back before it fades."
  },
  "games": {
    "title": "Games",
    "detail": "Practice at your pace",
    "text": "There is no clock, and a game never changes when a verse is due.",
    "play": "Play a game",
    "solved": "That’s it",
    "done": "Well played",
    "doneText": "Your review dates are just as they were.",
    "playAgain": "Play again",
    "wordOrder": {
      "title": "Word order",
      "text": "Tap the words in order"
    },
    "vanishing": {
      "title": "Vanishing words",
      "text": "More go with each round"
    },
    "matchReference": {
      "title": "Match the reference",
      "text": "Where is this written?"
    },
    "wrongWord": {
      "title": "Spot the wrong word",
      "text": "One word does not belong",
      "answer": "It says “{{right}}”, not “{{wrong}}”."
    }
  },
  "add": {
    "title": "Add verses",
    "reference": "Reference",
    "examples": "A verse, a range or a chapter: John 3:16, Romans 8:38-39, Psalm 23",
    "translation": "Translation",
    "apart": "Verse by verse",
    "apartDetail": "Each verse gets its own reviews",
    "one": "Add {{passage}}",
    "many": "Add {{count}} verses",
    "addedMany": "{{count}} verses added",
    "starterSets": "Starter sets",
    "setSize": "{{count}} passages"
  },
  "sets": {
    "gospel": "The gospel",
    "assurance": "Assurance",
    "peace": "Peace",
    "courage": "Courage",
    "comfort": "Comfort",
    "prayer": "Prayer",
    "word": "God’s word",
    "temptation": "Temptation",
    "forgiveness": "Forgiveness",
    "love": "Love",
    "wisdom": "Wisdom",
    "children": "For children"
  },
  "collections": {
    "title": "Collections",
    "new": "New collection",
    "name": "Name",
    "edit": "Edit collection",
    "review": "Review {{count}}",
    "remove": "Delete collection",
    "removed": "Collection deleted. Its verses stay."
  },
  "wording": {
    "edit": "Edit the text",
    "label": "Words to memorize",
    "hint": "Trim it to the part you want to learn. Its review dates stay."
  },
  "share": {
    "text": "Share as text",
    "picture": "Share as a picture",
    "tooLong": "This passage is too long for a picture",
    "backdrop": "Background",
    "grove": "Grove",
    "dawn": "Dawn",
    "dusk": "Dusk"
  },
  "import": {
    "title": "Import a list",
    "question": "Bring <key>your verses</key> along",
    "text": "Paste references, or choose a file from Remember Me or Anki.",
    "references": "References",
    "example": "John 3:16\nPsalm 23:1-3 KJV",
    "chooseFile": "Choose a file",
    "preview": "Preview",
    "check": "Check <key>what was found</key>",
    "checkText": "Untick any that you want to leave out.",
    "nothing": "No passages found. Go back and write each as book, chapter and verse.",
    "unread_one": "{{count}} line could not be read",
    "unread_other": "{{count}} lines could not be read"
  },
  "errors": {
    "alreadyAdded": "You are already memorizing this.",
    "tooLong": "This is too long for one passage. Add it a few chapters at a time.",
    "tooMany": "An import can hold 5,000 verses. Split this one.",
    "brokenQuotes": "A quotation mark in this file is out of place, so its rows run together. Export it again."
  }
};
