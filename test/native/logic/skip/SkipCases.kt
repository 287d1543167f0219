import app.streamside.player.Place
import app.streamside.player.PlayQueue

fun skip(input: Map<String, Any?>): String {
  val place = input["place"] as Map<*, *>
  val target = PlayQueue.from(input["queue"] as Map<*, *>).skipFrom(
    Place(place["index"] as Int, (place["positionMs"] as Int).toLong()),
    input["skip"] as String,
    input["direction"] as Int,
  )
  return target?.let { "[${it.index},${it.positionMs}]" } ?: "null"
}
