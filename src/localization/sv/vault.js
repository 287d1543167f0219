export default {
  recoveryCode: 'Återställnings\u00adkod',
  encrypted: 'Totalsträckskrypterat',
  setUpTitle: 'Håll de här orden privata',
  setUpText:
    'Dina böner, din dagbok, dina fastor, foton och inspelningar krypteras på den här enheten med en nyckel som bara du har. Servern kan inte läsa dem.',
  setUp: 'Skapa min nyckel',
  browserNotice:
    'I en webbläsare skyddar krypteringen om databasen läcker, men inte mot en server som ändrar den här sidan. Mobilappen skyddar mot båda.',
  codeTitle: 'Spara din återställnings\u00adkod',
  codeText:
    'Skriv ner den eller spara den i en lösenords\u00adhanterare. Du behöver den på varje ny enhet.',
  warning:
    'Om du förlorar koden och dina enheter kan ingen återskapa dina böner eller din dagbok. Ett nytt lösenord ger dem inte tillbaka.',
  copyCode: 'Kopiera koden',
  noted: 'Jag har sparat den',
  beforeSignOut:
    'Spara återställnings\u00adkoden. Du behöver den för att öppna dina böner och din dagbok igen.',
  unlockTitle: 'Lås upp på den här enheten',
  unlockText:
    'Skriv eller klistra in din återställnings\u00adkod. En enhet som redan är upplåst visar den i Inställningar.',
  unlock: 'Lås upp',
  lost: 'Jag har tappat bort koden',
  startOverTitle: 'Börja om med en ny nyckel?',
  startOverText:
    'Det du har skrivit förblir låst om du inte hittar den gamla koden. Du lämnar alla grupper, dina egna grupper stängs och dina andra enheter loggas ut.',
  startOver: 'Börja om',
  earlierTitle: 'Har du hittat en tidigare kod?',
  earlierText:
    'Ange den för att på den här enheten öppna det du skrev innan du började om.',
  unreadable_one:
    '{{count}} post på servern går inte att öppna. Den har ändrats eller kräver en tidigare kod. Inget på den här enheten har ersatts.',
  unreadable_other:
    '{{count}} poster på servern går inte att öppna. De har ändrats eller kräver en tidigare kod. Inget på den här enheten har ersatts.',
  errors: {
    codeLength:
      'En återställnings\u00adkod har 52 bokstäver och siffror. Den här har {{typed}}.',
    wrongCode:
      'Det är inte kontots återställnings\u00adkod. Kontrollera varje grupp om fyra.',
    earlierCode:
      'Koden är från innan du började om. Ange också din senaste kod.',
    locked:
      'Öppna först fliken Be för att ställa in eller låsa upp krypteringen.',
    unreadable:
      'Det här går inte att öppna. Det har ändrats eller krypterats med en annan nyckel.',
  },
};
