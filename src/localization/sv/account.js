export default {
  title: 'Konto',
  sync: {
    synced: 'Synkat',
    waiting_one: '{{count}} ändring väntar',
    waiting_other: '{{count}} ändringar väntar',
    offline: 'Väntar på anslutning',
    keptHere: 'Det du gör sparas här och synkas när servern går att nå.',
    failed: 'Synkningen misslyckades',
    refused_one: '{{count}} ändring kunde inte synkas',
    refused_other: '{{count}} ändringar kunde inte synkas',
    unreadable_one: 'Synkat, men {{count}} post går inte att öppna',
    unreadable_other: 'Synkat, men {{count}} poster går inte att öppna',
  },
  confirm: {
    title: 'Bekräfta din e-post',
    text: 'Sedan kan du logga in med en kod och återställa ditt lösenord.',
    action: 'Bekräfta',
    done: 'Din adress är bekräftad.',
  },
  password: {
    change: 'Byt lösenord',
    current: 'Nuvarande lösenord',
    hint: 'Minst 8 tecken. Dina andra enheter loggas ut.',
    changed: 'Ditt lösenord är bytt.',
  },
  devices: {
    title: 'Enheter',
    text: 'De här är inloggade på ditt konto. Om du inte känner igen en enhet loggar du ut den och byter lösenord.',
    current: 'Den här enheten',
    unnamed: 'Okänd enhet',
    seen: 'Senast använd {{date}}',
    signOut: 'Logga ut {{name}}',
    signedOut: 'Enheten är utloggad.',
  },
  data: {
    title: 'Dina data',
    summary: 'Exportera, återställ eller radera',
    export: {
      title: 'Exportera allt',
      text: 'En fil med dina vanor, anteckningar, verser, böner, din dagbok, foton och inspelningar. Den är inte krypterad, så förvara den privat.',
      action: 'Exportera',
      done_one: 'Filen innehåller {{count}} post.',
      done_other: 'Filen innehåller {{count}} poster.',
    },
    restore: {
      title: 'Återställ från en fil',
      text: 'Lägger till innehållet i en export i det här kontot, även från en annan server. Inget av det du har nu tas bort.',
      action: 'Välj fil',
      done_one: '{{count}} post återställd.',
      done_other: '{{count}} poster återställda.',
    },
    vaultLocked:
      'Dina böner, din dagbok, dina fastor, foton och inspelningar är låsta på den här enheten. De exporteras och återställs inte förrän du anger din återställningskod.',
    unlock: 'Lås upp',
    behind:
      'Synkningen blev inte klar, så de senaste ändringarna från dina andra enheter kan saknas.',
    locked_one:
      '{{count}} privat post utelämnades, eftersom enheten saknar återställningskod. Lås upp och återställ igen.',
    locked_other:
      '{{count}} privata poster utelämnades, eftersom enheten saknar återställningskod. Lås upp och återställ igen.',
    missingFiles_one: '{{count}} foto eller inspelning kunde inte tas med.',
    missingFiles_other:
      '{{count}} foton eller inspelningar kunde inte tas med.',
    unreadable_one: '{{count}} post gick inte att läsa och utelämnades.',
    unreadable_other: '{{count}} poster gick inte att läsa och utelämnades.',
  },
  delete: {
    action: 'Radera konto',
    title: 'Radera ditt konto?',
    text: 'Allt försvinner från servern och den här enheten, även böner, dagbok, foton och inspelningar, låsta eller inte. Det går inte att ångra.',
  },
  errors: {
    notAnExport:
      'Det här är ingen Streamside-export, eller så är den skadad. Välj .zip-filen som Exportera skapade.',
    newerData:
      'De här uppgifterna kommer från en nyare version av Streamside. Uppdatera appen först.',
    mediaLocked:
      'Ange din återställningskod för att använda foton och inspelningar på den här enheten.',
    mediaMissing:
      'Filen har inte nått servern än. Öppna Streamside på enheten där den skapades.',
  },
};
