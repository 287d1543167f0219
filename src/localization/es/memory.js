export default {
  "title": "Memorizar",
  "review": "Repaso",
  "reviewNow": "Repasar ahora",
  "due_one": "{{count}} por repasar",
  "due_other": "{{count}} por repasar",
  "nothingDue": "Nada pendiente",
  "total_one": "{{count}} versículo en total",
  "total_other": "{{count}} versículos en total",
  "masteredCount_one": "{{count}} dominado",
  "masteredCount_other": "{{count}} dominados",
  "comingDays": "Los próximos días",
  "startReview": "Empezar repaso",
  "yourVerses": "Tus versículos",
  "search": "Busca en tus versículos",
  "shelves": {
    "label": "Mostrar",
    "all": "Todos",
    "due": "Pendientes",
    "mastered": "Dominados"
  },
  "none": {
    "found": "Ningún versículo coincide. Prueba con un libro o una sola palabra.",
    "due": "Hoy no hay nada pendiente.",
    "mastered": "Un versículo está dominado cuando pasan 90 días entre repasos."
  },
  "stages": {
    "new": "Nuevo",
    "growing": "Echando raíces",
    "mastered": "Dominado"
  },
  "mastery": "Progreso hasta dominarlo",
  "dueToday": "Toca hoy",
  "dueTomorrow": "Toca mañana",
  "dueOn": "Toca el {{date}}",
  "emptyTitle": "Aún no hay versículos",
  "emptyText": "Empieza con un versículo que ames o elige una serie por tema.",
  "addFirst": "Añade tu primer versículo",
  "goneTitle": "Este versículo no está en tu lista",
  "goneText": "Puedes volver a añadirlo desde Memorizar.",
  "added": "{{passage}} añadido para memorizar",
  "removed": "Se quitó {{passage}}",
  "menu": "Menú de {{passage}}",
  "showAll": "Ver todo el pasaje",
  "showMore": "Ver más (quedan {{count}})",
  "readInContext": "Leer en su contexto",
  "oftenMissed": "Lo que más se escapa",
  "missedTimes_one": "{{word}}, {{count}} fallo",
  "missedTimes_other": "{{word}}, {{count}} fallos",
  "goal": "Meta {{value}} %",
  "mode": "Modo de repaso",
  "modes": {
    "firstLetter": "Inicial",
    "full": "Completo",
    "missingWord": "Huecos",
    "speak": "Hablar"
  },
  "prompts": {
    "firstLetter": "Escribe la primera letra de cada palabra",
    "full": "Escribe cada palabra completa",
    "missingWord": "Elige la palabra que falta",
    "speak": "Toca y di el versículo"
  },
  "nearbyCounts": "Una tecla vecina también vale.",
  "wordCount": "{{position}} de {{total}} palabras · fallos: {{missed}}",
  "showWord": "Ver palabra",
  "choices": "Opciones",
  "verdicts": {
    "right": "{{label}}, correcto",
    "wrong": "{{label}}, esta no es"
  },
  "goalMet": "Meta alcanzada",
  "notYet": "Vas por buen camino",
  "missedWords": "Fallos: {{words}}",
  "tryAgain": "Intentarlo otra vez",
  "nextVerse": "Siguiente versículo",
  "finish": "Terminar",
  "roundDone": "Bien hecho",
  "allReviewed": "No queda nada más por hoy.",
  "keepGoing": "Seguir",
  "speech": {
    "start": "Empezar a escuchar",
    "stop": "Parar y comprobar",
    "listening": "Escuchando",
    "takeYourTime": "Haz las pausas que necesites y toca al terminar.",
    "private": "Tu voz no sale de este dispositivo.",
    "download": "Descargar",
    "needsDownload": "Para escuchar en este idioma, tu dispositivo necesita una descarga única.",
    "unavailable": "Hablar no está disponible: este dispositivo no reconoce este idioma sin enviar tu voz fuera.",
    "denied": "Hablar no está disponible hasta que permitas el micrófono y el reconocimiento de voz en los ajustes.",
    "failed": "La escucha se interrumpió y no se evaluó nada. Toca para empezar de nuevo.",
    "heardNothing": "No se oyó nada. Revisa el micrófono e inténtalo de nuevo."
  },
  "settings": {
    "title": "Ajustes de repaso",
    "forNewVerses": "Para versículos nuevos",
    "pattern": "Ritmo",
    "goal": "Meta de aciertos",
    "goalText": "Un repaso se supera con el {{value}} % de las palabras.",
    "apply_one": "Usar también en {{count}} versículo que ya tienes",
    "apply_other": "Usar también en {{count}} versículos que ya tienes",
    "applied_one": "Se cambió {{count}} versículo",
    "applied_other": "Se cambiaron {{count}} versículos"
  },
  "patterns": {
    "gradual": {
      "title": "Gradual",
      "text": "Vuelve tras 1, 3, 8, 22 días y más, a medida que lo superas."
    },
    "daily": {
      "title": "Cada día",
      "text": "Vuelve al día siguiente de cada repaso."
    },
    "everyFewDays": {
      "title": "Cada pocos días",
      "text": "Vuelve 3 días después de cada repaso."
    },
    "weekly": {
      "title": "Cada semana",
      "text": "Vuelve 7 días después de cada repaso."
    }
  },
  "learn": {
    "title": "Aprender",
    "first": "¿Es nuevo? Apréndelo primero",
    "read": "Léelo",
    "readAloud": "Dilo en voz alta varias veces, con su cita",
    "fade": "Completa los huecos",
    "recall": "Ahora de memoria",
    "whole": "Todo junto",
    "reference": "Y su cita",
    "part": "Parte {{part}} de {{parts}}",
    "parts": "Ir a una parte",
    "showHints": "Ver las iniciales",
    "hideHints": "Ocultar las iniciales",
    "done": "{{passage}} ya está sembrado",
    "doneText": "Los repasos lo traerán de vuelta antes de que se olvide."
  },
  "games": {
    "title": "Juegos",
    "detail": "Practica a tu ritmo",
    "text": "No hay reloj, y un juego nunca cambia cuándo toca un versículo.",
    "play": "Jugar",
    "solved": "Eso es",
    "done": "Bien jugado",
    "doneText": "Tus fechas de repaso siguen igual.",
    "playAgain": "Jugar otra vez",
    "wordOrder": {
      "title": "Ordena las palabras",
      "text": "Toca las palabras en orden"
    },
    "vanishing": {
      "title": "Palabras que se van",
      "text": "En cada ronda faltan más"
    },
    "matchReference": {
      "title": "Acierta la cita",
      "text": "¿Dónde está escrito?"
    },
    "wrongWord": {
      "title": "Encuentra la intrusa",
      "text": "Una palabra no es de aquí",
      "answer": "Dice «{{right}}», no «{{wrong}}»."
    }
  },
  "add": {
    "title": "Añadir versículos",
    "reference": "Cita",
    "examples": "Un versículo, varios o un capítulo: Juan 3:16, Romanos 8:38-39, Salmo 23",
    "translation": "Traducción",
    "apart": "Versículo por versículo",
    "apartDetail": "Cada versículo tiene sus propios repasos",
    "one": "Añadir {{passage}}",
    "many": "Añadir {{count}} versículos",
    "addedMany": "Se añadieron {{count}} versículos",
    "starterSets": "Series para empezar",
    "setSize": "{{count}} pasajes"
  },
  "sets": {
    "gospel": "El evangelio",
    "assurance": "Seguridad",
    "peace": "Paz",
    "courage": "Valor",
    "comfort": "Consuelo",
    "prayer": "Oración",
    "word": "La palabra de Dios",
    "temptation": "Tentación",
    "forgiveness": "Perdón",
    "love": "Amor",
    "wisdom": "Sabiduría",
    "children": "Para niños"
  },
  "collections": {
    "title": "Colecciones",
    "new": "Nueva colección",
    "name": "Nombre",
    "edit": "Editar colección",
    "review": "Repasar {{count}}",
    "remove": "Eliminar colección",
    "removed": "Colección eliminada. Sus versículos se quedan."
  },
  "wording": {
    "edit": "Editar el texto",
    "label": "Palabras para memorizar",
    "hint": "Déjalo en la parte que quieres aprender. Sus fechas de repaso no cambian."
  },
  "share": {
    "text": "Compartir como texto",
    "picture": "Compartir como imagen",
    "tooLong": "Este pasaje es demasiado largo para una imagen",
    "backdrop": "Fondo",
    "grove": "Bosque",
    "dawn": "Alba",
    "dusk": "Ocaso"
  },
  "import": {
    "title": "Importar una lista",
    "question": "Trae <key>tus versículos</key>",
    "text": "Pega citas o elige un archivo de Remember Me o Anki.",
    "references": "Citas",
    "example": "Juan 3:16\nSalmo 23:1-3",
    "chooseFile": "Elegir un archivo",
    "preview": "Vista previa",
    "check": "Revisa <key>lo encontrado</key>",
    "checkText": "Desmarca los que no quieras.",
    "nothing": "No se encontraron pasajes. Vuelve y escribe cada uno con libro, capítulo y versículo.",
    "unread_one": "No se pudo leer {{count}} línea",
    "unread_other": "No se pudieron leer {{count}} líneas"
  },
  "errors": {
    "alreadyAdded": "Ya lo estás memorizando.",
    "tooLong": "Es demasiado largo para un pasaje. Añádelo por capítulos.",
    "tooMany": "Una importación admite 5000 versículos. Divide esta.",
    "brokenQuotes": "Hay unas comillas fuera de lugar en este archivo y sus filas se mezclan. Expórtalo de nuevo."
  }
};
