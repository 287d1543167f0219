export default {
  "title": "Fokusblockering",
  "browserTitle": "Blockeringen sköts av mobilappen",
  "browserText": "En webbläsare kan inte låsa andra appar eller webbplatser. Öppna Streamside på din iPhone eller Android-telefon för att låsa det som stör tills dina vanor är klara.",
  "what": "Vad som blockeras",
  "targets": "Appar och kategorier",
  "noTargets": "Inga valda",
  "counts": {
    "app_one": "{{count}} app",
    "app_other": "{{count}} appar",
    "category_one": "{{count}} kategori",
    "category_other": "{{count}} kategorier",
    "site_one": "{{count}} webbplats",
    "site_other": "{{count}} webbplatser"
  },
  "searchApps": "Sök appar",
  "noApps": "Ingen app heter så.",
  "appsTitle": "Appar",
  "categoriesTitle": "Kategorier",
  "categories": {
    "social": "Socialt",
    "video": "Video",
    "games": "Spel",
    "news": "Nyheter",
    "audio": "Musik och ljud",
    "photos": "Foton",
    "work": "Produktivitet"
  },
  "sites": "Webbplatser",
  "addSite": "Lägg till webbplats",
  "removeSite": "Ta bort {{site}}",
  "when": "När",
  "schedule": {
    "use": "Bara vissa tider",
    "allDay": "Annars hela dagen, varje dag",
    "days": "Dagar",
    "start": "Från",
    "end": "Till",
    "nextDay": "Nästa dag"
  },
  "breaks": "Pauser",
  "breakLength": "Längd",
  "minutes": "{{minutes}} min",
  "earnBy": "För att få en",
  "methods": {
    "prayer": "Be för ett kort",
    "verse": "Repetera en vers"
  },
  "turnOn": "Slå på blockering",
  "turnOff": "Stäng av blockering",
  "saveChanges": "Spara ändringar",
  "saved": "Ändringarna är sparade",
  "isOn": "Blockeringen är på",
  "summary": {
    "offTitle": "Sätt Ordet först",
    "off": "Välj det som stör dig. Det hålls låst varje dag tills dina vanor är klara.",
    "allDay": "Låst varje dag tills dina vanor är klara.",
    "scheduled": "Låst {{start}}–{{end}} ({{days}}) tills dina vanor är klara.",
    "everyDay": "varje dag",
    "prayer": "Att be för ett kort ger {{minutes}} min paus.",
    "verse": "Att repetera en vers ger {{minutes}} min paus.",
    "noHabits": "Inget låses förrän du väljer en vana under Idag."
  },
  "permission": {
    "title": "Blockeringen är av",
    "screenTime": "Streamside behöver åtkomst till Skärmtid för att låsa appar.",
    "accessibility": "Slå på Streamside Fokus i tillgänglighetsinställningarna för att låsa appar.",
    "allow": "Tillåt"
  },
  "disclosure": {
    "title": "Låt Streamside låsa appar",
    "sees": "Streamside använder Androids tillgänglighetstjänst för att se vilken app som är öppen och adressen i webbläsaren, även när Streamside är stängd.",
    "keeps": "Det används bara för att låsa det du har valt. Inget av det sparas eller lämnar telefonen.",
    "next": "Välj Streamside Fokus i inställningarna som öppnas och slå på tjänsten.",
    "agree": "Godkänn och öppna inställningar",
    "decline": "Inte nu"
  },
  "banner": {
    "locked": "Appar låsta",
    "untilDone": "Tills vanorna är klara",
    "onBreak": "Paus pågår",
    "locksAt": "Apparna låses igen {{time}}",
    "withdrawn": "Behörigheten har tagits bort.",
    "mend": "Åtgärda"
  },
  "shield": {
    "title": "Ordet först",
    "text": "Det här är låst tills dagens vanor är klara. Öppna Streamside för att göra dem eller få en paus.",
    "earn": "Få en paus",
    "close": "Stäng"
  },
  "wait": {
    "title": "Ta ett andetag först",
    "text": "Blockeringen är aktiv, så du får vänta en kort stund. Du har valt att sätta de här vanorna först.",
    "seconds_one": "{{count}} sekund kvar",
    "seconds_other": "{{count}} sekunder kvar"
  },
  "earn": {
    "prayCard": "Ta en stund och be för det här kortet.",
    "noCards": "Här finns inga bönekort än, så be som Jesus lärde oss.",
    "amen": "Amen",
    "noVerses": "Du har inga minnesverser än. Läs den här tills du minns den.",
    "recall": "Förhör mig",
    "earnedTitle": "Du har fått en paus",
    "earnedText": "Apparna låses igen när den är slut. En paus går inte att spara till senare.",
    "start": "Starta {{minutes}} min paus",
    "skip": "Fortsätt utan paus",
    "unlocked": "Dina appar är upplåsta"
  },
  "errors": {
    "noEnding": "Namnet på en webbplats behöver sin ändelse, som i example.com.",
    "notASite": "Det är inget webbplatsnamn. Använd bara bokstäver, siffror, bindestreck och punkter, med en ändelse som .com.",
    "checkSite": "Rätta eller ta bort webbplatsen du skrev.",
    "tooMany": "Du kan blockera högst {{max}} appar och {{max}} webbplatser. En kategori täcker fler.",
    "nothingChosen": "Välj först en app, en kategori eller en webbplats.",
    "noDays": "Välj minst en dag.",
    "shortWindow": "Låt det gå minst {{min}} minuter mellan tiderna.",
    "notAllowed": "Utan behörighet förblir blockeringen av.",
    "notArmed": "Telefonen tog inte emot det, så inget har ändrats. Försök igen.",
    "noBreak": {
      "open": "Inget är låst just nu, så du behöver ingen paus.",
      "break": "En paus pågår. Du kan få en ny när den är slut."
    }
  }
};
