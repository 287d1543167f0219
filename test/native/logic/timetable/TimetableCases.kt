import app.streamside.focus.Timetable
import java.util.TimeZone

fun timetable(input: Map<String, Any?>): String {
  TimeZone.setDefault(TimeZone.getTimeZone(input["zone"] as String))
  val timetable = Timetable.from(input["timetable"] as Map<*, *>)
  val now = (input["now"] as Number).toLong()
  val phase = timetable.phaseAt(now)
  val next = timetable.nextCheckAfter(now)
  check(next > now && timetable.phaseAt(next - 1) == phase) { "The service would sleep through a change." }
  return "\"${phase.name.lowercase()}\""
}
