export default {
  "devotional": "Devocional",
  "morning": "Mañana",
  "evening": "Noche",
  "pickDate": "Elegir una fecha",
  "finish": "Marcar como leído",
  "listen": "Escuchar",
  "showOriginal": "Ver el original",
  "showUpdated": "Ver actualizado",
  "spurgeon": "C. H. Spurgeon, Morning and Evening",
  "psalmFor": {
    "morning": "Un salmo para la mañana",
    "evening": "Un salmo para la noche"
  },
  "withoutSpurgeon": "Si instalas Morning and Evening, de Spurgeon, sus lecturas aparecerán aquí.",
  "inEnglish": "Esta lectura solo está en inglés.",
  "context": "Leer en contexto",
  "commentary": "Comentario",
  "languages": {
    "en": "Inglés",
    "grc": "Griego",
    "hbo": "Hebreo"
  },
  "sayIt": "Se dice: {{pronunciation}}",
  "check": "Repaso rápido",
  "right": "Correcto.",
  "answerIs": "Casi. La respuesta: {{answer}}",
  "prayer": "Una oración"
};
