import app.streamside.voice.SpokenWord
import app.streamside.voice.WordClock

fun wordClock(input: Map<String, Any?>): String {
  val words = (input["words"] as List<*>).map {
    val (offset, ms) = it as List<*>
    SpokenWord(offset as Int, (ms as Int).toLong())
  }
  val clock = WordClock.spoken(words, textLength = 10, soundMs = 4000, itemMs = 1000)
  val position = clock.toItem((input["ms"] as Int).toLong())
  return "[$position,${clock.toSound(position)}]"
}
