export default {
  "title": "Memorera",
  "review": "Repetition",
  "reviewNow": "Repetera nu",
  "due_one": "{{count}} vers väntar",
  "due_other": "{{count}} verser väntar",
  "nothingDue": "Inget väntar",
  "total_one": "{{count}} vers totalt",
  "total_other": "{{count}} verser totalt",
  "masteredCount_one": "{{count}} inlärd",
  "masteredCount_other": "{{count}} inlärda",
  "comingDays": "De närmaste dagarna",
  "startReview": "Börja repetera",
  "yourVerses": "Dina verser",
  "search": "Sök bland dina verser",
  "shelves": {
    "label": "Visa",
    "all": "Alla",
    "due": "Väntar",
    "mastered": "Inlärda"
  },
  "none": {
    "found": "Ingen vers passar. Prova en bok eller ett enda ord.",
    "due": "Inget väntar i dag.",
    "mastered": "En vers är inlärd när det går 90 dagar mellan repetitionerna."
  },
  "stages": {
    "new": "Ny",
    "growing": "Slår rot",
    "mastered": "Inlärd"
  },
  "mastery": "Framsteg mot inlärd",
  "dueToday": "Dags i dag",
  "dueTomorrow": "Dags i morgon",
  "dueOn": "Dags {{date}}",
  "emptyTitle": "Inga verser än",
  "emptyText": "Börja med en vers du tycker om, eller välj ett färdigt tema.",
  "addFirst": "Lägg till din första vers",
  "goneTitle": "Versen finns inte i din lista",
  "goneText": "Du kan lägga till den igen under Memorera.",
  "added": "{{passage}} har lagts till",
  "removed": "{{passage}} togs bort",
  "menu": "Meny för {{passage}}",
  "showAll": "Visa hela avsnittet",
  "showMore": "Visa fler ({{count}} kvar)",
  "readInContext": "Läs i sitt sammanhang",
  "oftenMissed": "Missas oftast",
  "missedTimes_one": "{{word}}, missat {{count}} gång",
  "missedTimes_other": "{{word}}, missat {{count}} gånger",
  "goal": "Mål {{value}} %",
  "mode": "Sätt att repetera",
  "modes": {
    "firstLetter": "Initial",
    "full": "Hela ord",
    "missingWord": "Luckor",
    "speak": "Tala"
  },
  "prompts": {
    "firstLetter": "Skriv första bokstaven i varje ord",
    "full": "Skriv ut varje ord",
    "missingWord": "Välj ordet som saknas",
    "speak": "Tryck och säg versen"
  },
  "nearbyCounts": "En tangent intill räknas också.",
  "wordCount": "{{position}} av {{total}} ord · missade: {{missed}}",
  "showWord": "Visa ordet",
  "choices": "Alternativ",
  "verdicts": {
    "right": "{{label}}, rätt",
    "wrong": "{{label}}, inte den här"
  },
  "goalMet": "Målet är nått",
  "notYet": "Du är på väg",
  "missedWords": "Missade: {{words}}",
  "tryAgain": "Försök igen",
  "nextVerse": "Nästa vers",
  "finish": "Avsluta",
  "roundDone": "Bra gjort",
  "allReviewed": "Inget mer väntar i dag.",
  "keepGoing": "Fortsätt",
  "speech": {
    "start": "Börja lyssna",
    "stop": "Stoppa och rätta",
    "listening": "Lyssnar",
    "takeYourTime": "Pausa så länge du behöver och tryck när du är klar.",
    "private": "Din röst stannar på den här enheten.",
    "download": "Hämta",
    "needsDownload": "För att lyssna på det här språket behöver enheten hämta det en gång.",
    "unavailable": "Tala är avstängt: enheten kan inte känna igen språket utan att skicka iväg din röst.",
    "denied": "Tala är avstängt tills du tillåter mikrofonen och taligenkänning i inställningarna.",
    "failed": "Lyssningen avbröts, så inget rättades. Tryck för att börja om.",
    "heardNothing": "Inget hördes. Kontrollera mikrofonen och försök igen."
  },
  "settings": {
    "title": "Inställningar för repetition",
    "forNewVerses": "För nya verser",
    "pattern": "Mönster",
    "goal": "Mål för rätt ord",
    "goalText": "En repetition är godkänd med {{value}} % av orden rätt.",
    "apply_one": "Använd också för {{count}} vers du har",
    "apply_other": "Använd också för {{count}} verser du har",
    "applied_one": "{{count}} vers ändrades",
    "applied_other": "{{count}} verser ändrades"
  },
  "patterns": {
    "gradual": {
      "title": "Gradvis",
      "text": "Kommer tillbaka efter 1, 3, 8, 22 dagar och mer när du klarar den."
    },
    "daily": {
      "title": "Varje dag",
      "text": "Kommer tillbaka dagen efter varje repetition."
    },
    "everyFewDays": {
      "title": "Var tredje dag",
      "text": "Kommer tillbaka 3 dagar efter varje repetition."
    },
    "weekly": {
      "title": "Varje vecka",
      "text": "Kommer tillbaka 7 dagar efter varje repetition."
    }
  },
  "learn": {
    "title": "Lär in",
    "first": "Ny för dig? Lär in den först",
    "read": "Läs den",
    "readAloud": "Säg den högt några gånger, med bibelstället",
    "fade": "Fyll i luckorna",
    "recall": "Nu ur minnet",
    "whole": "Allt i ett svep",
    "reference": "Och bibelstället",
    "part": "Del {{part}} av {{parts}}",
    "parts": "Gå till en del",
    "showHints": "Visa första bokstäverna",
    "hideHints": "Dölj första bokstäverna",
    "done": "{{passage}} har slagit rot",
    "doneText": "Repetitionerna tar fram den igen innan den bleknar."
  },
  "games": {
    "title": "Spel",
    "detail": "Öva i din egen takt",
    "text": "Ingen klocka tickar, och ett spel ändrar aldrig när en vers ska repeteras.",
    "play": "Spela ett spel",
    "solved": "Just det",
    "done": "Bra spelat",
    "doneText": "Dina repetitionsdagar är oförändrade.",
    "playAgain": "Spela igen",
    "wordOrder": {
      "title": "Ordföljd",
      "text": "Tryck på orden i rätt ordning"
    },
    "vanishing": {
      "title": "Ord som försvinner",
      "text": "Fler försvinner för varje runda"
    },
    "matchReference": {
      "title": "Hitta bibelstället",
      "text": "Var står det här?"
    },
    "wrongWord": {
      "title": "Hitta fel ord",
      "text": "Ett ord hör inte hit",
      "answer": "Det står ”{{right}}”, inte ”{{wrong}}”."
    }
  },
  "add": {
    "title": "Lägg till verser",
    "reference": "Bibelställe",
    "examples": "En vers, flera eller ett kapitel: Joh 3:16, Rom 8:38-39, Ps 23",
    "translation": "Översättning",
    "apart": "Vers för vers",
    "apartDetail": "Varje vers repeteras för sig",
    "one": "Lägg till {{passage}}",
    "many": "Lägg till {{count}} verser",
    "addedMany": "{{count}} verser har lagts till",
    "starterSets": "Teman att börja med",
    "setSize": "{{count}} bibelställen"
  },
  "sets": {
    "gospel": "Evangeliet",
    "assurance": "Visshet",
    "peace": "Frid",
    "courage": "Mod",
    "comfort": "Tröst",
    "prayer": "Bön",
    "word": "Guds ord",
    "temptation": "Frestelse",
    "forgiveness": "Förlåtelse",
    "love": "Kärlek",
    "wisdom": "Vishet",
    "children": "För barn"
  },
  "collections": {
    "title": "Samlingar",
    "new": "Ny samling",
    "name": "Namn",
    "edit": "Ändra samling",
    "review": "Repetera {{count}}",
    "remove": "Ta bort samlingen",
    "removed": "Samlingen togs bort. Verserna finns kvar."
  },
  "wording": {
    "edit": "Ändra texten",
    "label": "Ord att lära utantill",
    "hint": "Korta den till det du vill lära dig. Repetitionsdagarna ändras inte."
  },
  "share": {
    "text": "Dela som text",
    "picture": "Dela som bild",
    "tooLong": "Avsnittet är för långt för en bild",
    "backdrop": "Bakgrund",
    "grove": "Lund",
    "dawn": "Gryning",
    "dusk": "Skymning"
  },
  "import": {
    "title": "Importera en lista",
    "question": "Ta med <key>dina verser</key>",
    "text": "Klistra in bibelställen, eller välj en fil från Remember Me eller Anki.",
    "references": "Bibelställen",
    "example": "Joh 3:16\nPs 23:1-3",
    "chooseFile": "Välj en fil",
    "preview": "Förhandsgranska",
    "check": "Granska <key>det som hittades</key>",
    "checkText": "Avmarkera dem du inte vill ha med.",
    "nothing": "Inga bibelställen hittades. Gå tillbaka och skriv bok, kapitel och vers.",
    "unread_one": "{{count}} rad gick inte att läsa",
    "unread_other": "{{count}} rader gick inte att läsa"
  },
  "errors": {
    "alreadyAdded": "Du övar redan på den här.",
    "tooLong": "Det är för långt för ett avsnitt. Lägg till några kapitel i taget.",
    "tooMany": "En import rymmer 5 000 verser. Dela upp den här.",
    "brokenQuotes": "Ett citattecken i filen står fel, så raderna flyter ihop. Exportera den igen."
  }
};
