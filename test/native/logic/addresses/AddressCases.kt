import app.streamside.focus.Timetable

fun addresses(input: Map<String, Any?>): String =
  Timetable(domains = (input["domains"] as List<*>).map { it as String })
    .coversAddress(input["address"] as String)
    .toString()
