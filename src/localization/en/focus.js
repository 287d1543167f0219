export default {
  "title": "Focus blocking",
  "browserTitle": "Blocking is done by the phone app",
  "browserText": "A browser cannot lock other apps or websites. Open Streamside on your iPhone or Android phone to keep distractions locked until your habits are done.",
  "what": "What to block",
  "targets": "Apps and categories",
  "noTargets": "None chosen",
  "counts": {
    "app_one": "{{count}} app",
    "app_other": "{{count}} apps",
    "category_one": "{{count}} category",
    "category_other": "{{count}} categories",
    "site_one": "{{count}} website",
    "site_other": "{{count}} websites"
  },
  "searchApps": "Search apps",
  "noApps": "No app has that name.",
  "appsTitle": "Apps",
  "categoriesTitle": "Categories",
  "categories": {
    "social": "Social",
    "video": "Video",
    "games": "Games",
    "news": "News",
    "audio": "Music and audio",
    "photos": "Photos",
    "work": "Productivity"
  },
  "sites": "Websites",
  "addSite": "Add website",
  "removeSite": "Remove {{site}}",
  "when": "When",
  "schedule": {
    "use": "Only at set times",
    "allDay": "Otherwise all day, every day",
    "days": "Days",
    "start": "From",
    "end": "Until",
    "nextDay": "The next day"
  },
  "breaks": "Breaks",
  "breakLength": "Length",
  "minutes": "{{minutes}} min",
  "earnBy": "To earn one",
  "methods": {
    "prayer": "Pray one card",
    "verse": "Review one verse"
  },
  "turnOn": "Turn on blocking",
  "turnOff": "Turn off blocking",
  "saveChanges": "Save changes",
  "saved": "Changes saved",
  "isOn": "Blocking is on",
  "summary": {
    "offTitle": "Put Scripture first",
    "off": "Choose what distracts you. It stays locked each day until your habits are done.",
    "allDay": "Locked every day until your habits are done.",
    "scheduled": "Locked {{start}} – {{end}} ({{days}}) until your habits are done.",
    "everyDay": "every day",
    "prayer": "Praying one card earns a {{minutes}}-minute break.",
    "verse": "Reviewing one verse earns a {{minutes}}-minute break.",
    "noHabits": "Nothing is locked until you choose a habit on Today."
  },
  "permission": {
    "title": "Blocking is off",
    "screenTime": "Streamside needs Screen Time access to lock apps.",
    "accessibility": "To lock apps, turn on Streamside Focus in Accessibility settings.",
    "allow": "Allow"
  },
  "disclosure": {
    "title": "Allow Streamside to lock apps",
    "sees": "Streamside uses Android’s accessibility service to see which app is open and the address in your browser, also while Streamside is closed.",
    "keeps": "This serves only to lock what you chose. Nothing it sees is stored or leaves this phone.",
    "next": "In the settings that open next, choose Streamside Focus and turn it on.",
    "agree": "Agree and open settings",
    "decline": "Not now"
  },
  "banner": {
    "locked": "Apps locked",
    "untilDone": "Until habits are done",
    "onBreak": "On a break",
    "locksAt": "Apps lock again at {{time}}",
    "withdrawn": "Its permission was withdrawn.",
    "mend": "Fix"
  },
  "shield": {
    "title": "Scripture first",
    "text": "This is locked until today’s habits are done. Open Streamside to finish them or earn a break.",
    "earn": "Earn a break",
    "close": "Close"
  },
  "wait": {
    "title": "Take a breath first",
    "text": "Blocking is active, so this takes a short wait. You chose to put these habits first.",
    "seconds_one": "{{count}} second left",
    "seconds_other": "{{count}} seconds left"
  },
  "earn": {
    "prayCard": "Take a moment to pray this card.",
    "noCards": "There is no prayer card here yet, so pray as Jesus taught.",
    "amen": "Amen",
    "noVerses": "You have no memory verses yet. Read this one until you can recall it.",
    "recall": "Recall it",
    "earnedTitle": "You have earned a break",
    "earnedText": "Your apps lock again when it ends. A break cannot be saved for later.",
    "start": "Start {{minutes}}-minute break",
    "skip": "Go on without one",
    "unlocked": "Your apps are unlocked"
  },
  "errors": {
    "noEnding": "A website’s name needs its ending, as in example.com.",
    "notASite": "That is not a website’s name. Use only letters, digits, hyphens and dots, with an ending such as .com.",
    "checkSite": "Correct or clear the website that you typed.",
    "tooMany": "You can block up to {{max}} apps and {{max}} websites. A category covers more.",
    "nothingChosen": "Choose an app, a category or a website first.",
    "noDays": "Choose at least one day.",
    "shortWindow": "Leave at least {{min}} minutes between the two times.",
    "notAllowed": "Blocking stays off without permission.",
    "notArmed": "The phone did not accept this, so nothing has changed. Try again.",
    "noBreak": {
      "open": "Nothing is locked right now, so you need no break.",
      "break": "A break is running. You can earn another when it ends."
    }
  }
};
