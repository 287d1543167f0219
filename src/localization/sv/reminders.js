export default {
  title: 'Påminnelser',
  allow: 'Tillåt',
  openSettings: 'Inställningar',
  phone: {
    undetermined:
      'Tillåt aviseringar för att få dina påminnelser på den här enheten.',
    denied:
      'Aviseringar är av för Streamside, så inga påminnelser visas. Dina tider finns kvar.',
  },
  browser: {
    granted:
      'I en webbläsare visas påminnelser bara medan Streamside är öppet. Mobilappen påminner även när den är stängd.',
    undetermined:
      'Tillåt aviseringar för att få påminnelser här. En webbläsare visar dem bara medan Streamside är öppet.',
    denied:
      'Webbläsaren blockerar aviseringar. Tillåt dem i inställningarna för webbplatsen för att få påminnelser medan Streamside är öppet, eller använd mobilappen.',
    unavailable:
      'Den här webbläsaren kan inte visa påminnelser. Dina tider finns kvar och används av mobilappen.',
  },
};
