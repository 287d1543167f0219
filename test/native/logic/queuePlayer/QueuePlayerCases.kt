import app.streamside.player.ItemSound
import app.streamside.player.Place
import app.streamside.player.PlayItem
import app.streamside.player.PlayQueue
import app.streamside.player.Prefs
import app.streamside.player.QueuePlayer
import app.streamside.player.Sleep

fun queuePlayer(input: Map<String, Any?>): String {
  var soundingAt = 0
  var finishes = 0
  var now = 0L
  val sound = object : ItemSound {
    override fun start(item: PlayItem, fromMs: Long, rate: Float, player: QueuePlayer) {
      soundingAt = rate.toInt()
    }

    override fun stop() {
      soundingAt = 0
    }
  }
  val player = QueuePlayer(sound, { now }, { null }, { finishes += 1 })
  player.load(PlayQueue.from(input["queue"] as Map<*, *>), Place(0, 0))

  return (input["steps"] as List<*>).joinToString(",", "[", "]") { step ->
    val words = (step as String).split(" ")
    val number = words.last().toLongOrNull() ?: 0L
    when (words[0]) {
      "play" -> player.play()
      "pause" -> player.pause()
      "skip" -> player.skip(number.toInt())
      "seek" -> player.seek(number)
      "speed" -> player.changePrefs(Prefs(speed = number.toFloat()))
      "sleepAt" -> player.changeSleep(Sleep(at = number))
      "sleepAfterTrack" -> player.changeSleep(Sleep(afterTrack = true))
      "progress" -> player.onProgress(number.also { now = it })
      "end" -> player.onEnd()
      "fail" -> player.onFail("unplayable")
    }
    "\"${player.status.name.lowercase()} ${player.place.index} ${player.place.positionMs} $soundingAt $finishes\""
  }
}
